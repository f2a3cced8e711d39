import { Socket } from 'node:net';
import { DeviceError } from '../errors.js';
import { connectSocket } from '../tcpSocket.js';

/** `open` attaches a modbus-serial client to the device, and `close` is safe to call in any state. */
export function createTcpTransport({ host, port = 502, timeoutMs }) {
    let socket = null;

    async function open(client) {
        socket = new Socket();
        // modbus-serial does not report a connection that ends with an error.
        socket.once('close', () => client.emit('close'));
        await connectSocket(socket, { host, port, timeoutMs });
        await client.linkTCP(socket);
    }

    return { hasTransactionIds: true, frameGapMs: 0, open, close: async () => socket?.destroy() };
}

export function createSerialTransport({ path, baudRate = 9600, parity = 'none', stopBits = 1 }) {
    async function open(client) {
        await client.connectRTUBuffered(path, { baudRate, parity, stopBits }).catch((error) => {
            throw new DeviceError(`cannot open ${path}: ${error.message}`);
        });
    }

    async function close(client) {
        if (client.isOpen) {
            await new Promise((resolve) => client.close(resolve));
        }
    }

    // RTU frames are separated by 3.5 characters of 11 bits; the margin covers slow adapters.
    const frameGapMs = Math.ceil((3.5 * 11 * 1000) / baudRate) + 10;
    return { hasTransactionIds: false, frameGapMs, open, close };
}
