import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };

/** Opens a WebSocket that closes with the test. `messages` holds those that no `takeMessage` has taken yet. */
export async function openSocket(server, path, headers) {
    const socket = new WebSocket(server.url.replace('http', 'ws') + path, { headers });
    const messages = [];
    socket.on('message', (frame) => messages.push(JSON.parse(frame)));
    const closed = new Promise((resolve) => {
        socket.on('close', (code, reason) => resolve({ code, reason: String(reason) }));
    });
    await once(socket, 'open');
    onTestFinished(() => socket.terminate());

    /** Waits for the oldest message of this type that matches, and removes it from `messages`. */
    function takeMessage(type, isMatch = () => true) {
        return vi.waitFor(() => {
            const index = messages.findIndex((message) => message.type === type && isMatch(message));
            if (index === -1) {
                throw new Error(`no matching ${type} message among ${JSON.stringify(messages)}`);
            }
            return messages.splice(index, 1)[0];
        }, WAIT_OPTIONS);
    }

    return { socket, messages, closed, takeMessage, send: (message) => socket.send(JSON.stringify(message)) };
}

/** Connects a member to /live, subscribed to the sites in `subscription.site_ids`. */
export async function connectLive(server, member, subscription) {
    const live = await openSocket(server, '/live');
    live.send({ type: 'authenticate', access_token: member.accessToken, org_id: member.orgId });
    live.send({ type: 'subscribe', ...subscription });
    await live.takeMessage('subscribed');
    return live;
}
