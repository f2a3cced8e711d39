import { isEqual } from 'lodash-es';
import { takeDispatchableCommands } from '../commands/dispatchCommands.js';
import { closeSocketAfterError, sendFrame } from '../http/socketServer.js';
import { createSessionWriter } from '../ingest/sessionWriter.js';
import { listSubscribedAddresses } from '../parameters/subscriptions.js';
import { createSerialTask } from '../serialTask.js';

/** Joins a socket to its session, with the tasks that send to the bridge unasked. They wait for the handshake's end. */
export function createGatewayConnection(runtime, endpoint, { socket, session }) {
    const { sessionRuntime, ingestQueue, registerConnection } = endpoint;
    const send = (message) => sendFrame(socket, JSON.stringify(message));
    const writer = createSessionWriter(ingestQueue, session, (error) =>
        closeSocketAfterError(socket, error, runtime.logger),
    );
    let isHandshakeComplete = false;
    let subscribedAddresses = [];

    function createOutboundTask(task) {
        return createSerialTask(
            () => isHandshakeComplete && socket.readyState === socket.OPEN && task(),
            (error) =>
                runtime.logger.error({ err: error, gateway_id: session.gateway.id }, `${task.name} failed`),
        );
    }

    async function dispatchCommands() {
        const commands = await takeDispatchableCommands(runtime, session);
        commands.forEach((command) => send({ type: 'command', ...command }));
        runtime.metrics.commandEvents.inc({ event: 'sent' }, commands.length);
    }

    async function sendParameterSubscription() {
        const addresses = await listSubscribedAddresses(sessionRuntime.database, session.gateway.id);
        if (!isEqual(addresses, subscribedAddresses)) {
            subscribedAddresses = addresses;
            send({ type: 'parameter_subscription', addresses });
        }
    }

    const dispatchTask = createOutboundTask(dispatchCommands);
    const subscriptionTask = createOutboundTask(sendParameterSubscription);
    const unregisterConnection = registerConnection({
        socket,
        session,
        dispatchCommands: dispatchTask.run,
        sendParameterSubscription: subscriptionTask.run,
    });

    /** Commands that are already waiting go out with the endpoint's next sweep. */
    function startOutboundTasks() {
        isHandshakeComplete = true;
        subscriptionTask.run();
    }

    async function dispose() {
        unregisterConnection();
        await Promise.all([writer.dispose(), dispatchTask.waitUntilIdle(), subscriptionTask.waitUntilIdle()]);
    }

    return { runtime, sessionRuntime, writer, session, send, startOutboundTasks, dispose };
}
