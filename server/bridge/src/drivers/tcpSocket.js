import { DeviceError } from './errors.js';

/** Resolves when `socket` is connected. Destroying the socket meanwhile rejects. */
export function connectSocket(socket, { host, port, timeoutMs }) {
    return new Promise((resolve, reject) => {
        let cause = 'connection closed';
        const timer = setTimeout(() => socket.destroy(new Error(`timeout after ${timeoutMs} ms`)), timeoutMs);
        // The listener stays for the socket's life: every error is followed by 'close', which callers handle.
        socket.on('error', (error) => {
            cause = error.code ?? error.message;
        });
        socket.once('close', () => {
            clearTimeout(timer);
            reject(new DeviceError(`cannot connect to ${host}:${port}: ${cause}`));
        });
        socket.connect({ host, port, noDelay: true }, () => {
            clearTimeout(timer);
            resolve();
        });
    });
}
