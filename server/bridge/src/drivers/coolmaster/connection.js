import { Socket } from 'node:net';
import { DeviceError } from '../errors.js';
import { connectSocket } from '../tcpSocket.js';
import { parseReply, stripPrompts } from './replyParser.js';

const MAX_REPLY_LENGTH = 256 * 1024;

/**
 * One lasting connection with one command in flight. Replies carry no request id, so any doubt about which
 * command a reply belongs to (a timeout, or text that nobody asked for) ends the connection.
 */
export function createConnection({ host, port, timeoutMs }) {
    let socket = null;
    let request = null;

    function takeRequest() {
        const activeRequest = request;
        request = null;
        clearTimeout(activeRequest?.timer);
        return activeRequest;
    }

    function disconnect(reason = 'connection closed') {
        socket?.destroy();
        socket = null;
        const activeRequest = takeRequest();
        activeRequest?.reject(new DeviceError(`no reply to "${activeRequest.command}": ${reason}`));
    }

    function handleText(text) {
        if (!request) {
            if (stripPrompts(text)) {
                disconnect();
            }
            return;
        }
        request.receivedText += text;
        const reply = parseReply(request.receivedText, request.command);
        if (reply) {
            takeRequest().resolve(reply);
            if (reply.remainder) {
                disconnect();
            }
        } else if (request.receivedText.length > MAX_REPLY_LENGTH) {
            disconnect(`more than ${MAX_REPLY_LENGTH} characters without an exit code`);
        }
    }

    async function connect() {
        if (socket) {
            return;
        }
        const newSocket = new Socket().setEncoding('utf8');
        socket = newSocket;
        newSocket.on('data', handleText);
        newSocket.on('close', () => {
            if (socket === newSocket) {
                disconnect();
            }
        });
        await connectSocket(newSocket, { host, port, timeoutMs });
    }

    /** Resolves with `{ lines, exitCode }`, also when the device refuses the command. */
    async function sendCommand(command) {
        await connect();
        if (!socket) {
            throw new DeviceError(`connection closed before "${command}"`);
        }
        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => disconnect(`timeout after ${timeoutMs} ms`), timeoutMs);
            request = { command, receivedText: '', resolve, reject, timer };
            socket.write(`${command}\r\n`);
        });
    }

    return { connect, sendCommand, disconnect };
}
