import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { createMessageParser, MAX_FRAME_BYTES } from '../../src/protocol.js';

export const CREDENTIALS = { serial: 'PLN12345678', secret: 'test-secret' };

const parseBridgeMessage = createMessageParser('BridgeMessage');

export function waitUntil(callback) {
    return vi.waitFor(callback, { timeout: 10_000, interval: 5 });
}

/** The server's side of the gateway protocol. It validates and records every message, and `behavior` is mutable. */
export async function startScriptedServer(overrides = {}) {
    const behavior = {
        isOnline: true,
        isClaimed: true,
        answersHandshake: true,
        answersPing: true,
        acknowledgesReports: true,
        acknowledgesResults: true,
        lastSequence: 0,
        clockOffsetMs: 0,
        ...overrides,
    };
    const messages = [];
    const expectedAuthorization = `Basic ${btoa(`${CREDENTIALS.serial}:${CREDENTIALS.secret}`)}`;
    let activeSocket;

    function verifyClient({ req }, callback) {
        const isAuthorized = req.headers.authorization === expectedAuthorization;
        callback(isAuthorized && behavior.isOnline, isAuthorized ? 503 : 401);
    }

    function send(message) {
        activeSocket.send(JSON.stringify(message));
    }

    function getServerTime() {
        return Date.now() + behavior.clockOffsetMs;
    }

    function handleMessage(socket, message) {
        messages.push(message);
        if (message.type === 'handshake' && behavior.answersHandshake) {
            activeSocket = socket;
            send({
                type: 'handshake_ack',
                server_time: getServerTime(),
                last_sequence: behavior.lastSequence,
            });
            send({ type: 'claim_state', claimed: behavior.isClaimed });
        }
        const report = message.type === 'report' ? message : message.report;
        if (report && behavior.acknowledgesReports) {
            send({ type: 'report_ack', sequence: report.sequence });
        }
        if (message.type === 'command_result' && behavior.acknowledgesResults) {
            send({ type: 'command_result_ack', id: message.id });
        }
    }

    const server = new WebSocketServer({
        host: '127.0.0.1',
        port: 0,
        maxPayload: MAX_FRAME_BYTES,
        autoPong: false,
        verifyClient,
    });
    server.on('connection', (socket) => {
        socket.on('message', (frame) => handleMessage(socket, parseBridgeMessage(frame.toString())));
        socket.on('ping', () => behavior.answersPing && socket.pong());
    });
    await once(server, 'listening');
    onTestFinished(() => {
        server.clients.forEach((socket) => socket.terminate());
        server.close();
    });

    function listMessages(type) {
        return messages.filter((message) => message.type === type);
    }

    function waitForMessage(type, predicate = () => true) {
        return waitUntil(() => {
            const message = listMessages(type).find(predicate);
            expect(message, `a matching ${type} message`).toBeDefined();
            return message;
        });
    }

    /** Waits until the newest live reading of `address` has the expected properties. */
    function waitForReading(address, expected) {
        return waitUntil(() => {
            const liveReports = listMessages('report').filter((report) => !report.backlog);
            const readings = liveReports.flatMap((report) => report.readings);
            expect(readings.findLast((reading) => reading.address === address)).toMatchObject(expected);
        });
    }

    function sendCommand(fields) {
        const command = { type: 'command', id: randomUUID(), deadline: getServerTime() + 30_000, ...fields };
        send(command);
        return command;
    }

    function waitForResult(command) {
        return waitForMessage('command_result', ({ id }) => id === command.id);
    }

    return {
        url: `ws://127.0.0.1:${server.address().port}/gateway`,
        behavior,
        messages,
        send,
        sendCommand,
        executeCommand: (fields) => waitForResult(sendCommand(fields)),
        closeConnection: (closeCode = 1001) => activeSocket.close(closeCode),
        listMessages,
        waitForMessage,
        waitForMessageCount: (type, count) =>
            waitUntil(() => expect(listMessages(type).length).toBeGreaterThanOrEqual(count)),
        waitForReading,
        waitForResult,
    };
}
