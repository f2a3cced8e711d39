import { groupBy } from 'lodash-es';
import { canAccessSite, hasPermission } from '../access/roles.js';
import { listCommandsById } from '../commands/commandQueries.js';
import { listGatewaysById } from '../gateways/gatewayQueries.js';
import { sendFrame } from '../http/socketServer.js';
import { listParametersById } from '../parameters/parameterQueries.js';
import { listSerialisedUnitsById } from '../units/unitQueries.js';
import { authoriseConnections, sendMessage } from './liveConnection.js';

const isSiteSubscribed = (connection, siteId) => connection.siteIds?.includes(siteId) ?? true;

// Topics whose rows are sent, in this order, so that a unit shows its new value by the time its command is applied.
// `filterRows` narrows a site's rows for one recipient. A change of any other topic is sent as `invalidate`.
const ROW_TOPICS = {
    gateways: { loadRows: listGatewaysById, isSubscribed: isSiteSubscribed },
    units: {
        loadRows: listSerialisedUnitsById,
        isSubscribed: isSiteSubscribed,
        serialiseRows: ([siteRow]) => siteRow.items,
    },
    parameters: {
        loadRows: listParametersById,
        isSubscribed: (connection, siteId) =>
            connection.parameterUnitIds.length > 0 && isSiteSubscribed(connection, siteId),
        filterRows: (parameters, { connection, member }) =>
            hasPermission(member, 'parameter.read')
                ? parameters.filter((parameter) => connection.parameterUnitIds.includes(parameter.unit_id))
                : [],
    },
    commands: {
        loadRows: listCommandsById,
        isSubscribed: () => true,
        filterRows: (commands, { user }) => commands.filter((command) => command.user_id === user.id),
    },
};

/** Sends changes to the connections that subscribe to them, loading each row once and checking each membership anew. */
export async function deliverChanges(runtime, connectionsByOrgId, changes) {
    const orgIdsToRecheck = new Set(
        changes.filter(({ topic }) => topic === 'members').map(({ org_id }) => org_id),
    );
    const subscribedChanges = changes
        .map((change) => ({
            ...change,
            connections: listSubscribers(
                connectionsByOrgId[change.org_id] ?? [],
                change,
                orgIdsToRecheck.has(change.org_id),
            ),
        }))
        .filter((change) => change.connections.length > 0);
    const rowTopicNames = Object.keys(ROW_TOPICS);

    const [recipients, ...rowsByTopicIndex] = await Promise.all([
        authoriseConnections(runtime, [
            ...new Set(subscribedChanges.flatMap((change) => change.connections)),
        ]),
        ...rowTopicNames.map((topic) => loadRowsBySite(runtime, topic, subscribedChanges)),
    ]);
    const recipientsByConnection = new Map(recipients.map((recipient) => [recipient.connection, recipient]));
    const listRecipients = (change) =>
        change.connections
            .map((connection) => recipientsByConnection.get(connection))
            .filter(
                (recipient) =>
                    recipient && (!change.site_id || canAccessSite(recipient.member, change.site_id)),
            );

    rowTopicNames.forEach((topic, topicIndex) => {
        for (const change of subscribedChanges.filter((candidate) => candidate.topic === topic)) {
            sendRows(topic, rowsByTopicIndex[topicIndex][change.site_id] ?? [], listRecipients(change));
        }
    });
    for (const change of subscribedChanges.filter(({ topic }) => !ROW_TOPICS[topic])) {
        const frame = JSON.stringify({ type: 'invalidate', topic: change.topic, site_id: change.site_id });
        listRecipients(change).forEach(({ connection }) => sendFrame(connection.socket, frame));
    }
}

/** The last known membership only spares the check of those who would be refused. It admits nobody. */
function listSubscribers(connections, { topic, site_id }, hasMembershipChanged) {
    return connections.filter(
        (connection) =>
            (ROW_TOPICS[topic]?.isSubscribed(connection, site_id) ?? true) &&
            (!site_id || hasMembershipChanged || canAccessSite(connection.lastKnownMember, site_id)),
    );
}

/** Grouping by each row's current site keeps a row that has moved from the members of its former site. */
async function loadRowsBySite(runtime, topic, changes) {
    const ids = changes.filter((change) => change.topic === topic).flatMap((change) => change.ids);
    return ids.length === 0 ? {} : groupBy(await ROW_TOPICS[topic].loadRows(runtime, ids), 'site_id');
}

function sendRows(topic, rows, recipients) {
    const { filterRows, serialiseRows = JSON.stringify } = ROW_TOPICS[topic];
    if (filterRows) {
        for (const recipient of recipients) {
            const items = filterRows(rows, recipient);
            if (items.length > 0) {
                sendMessage(recipient.connection, { type: topic, items });
            }
        }
    } else if (rows.length > 0) {
        const frame = `{"type":"${topic}","items":${serialiseRows(rows)}}`;
        recipients.forEach(({ connection }) => sendFrame(connection.socket, frame));
    }
}
