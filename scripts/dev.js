// Starts the server's dev entry, then Expo's. When either one exits, the other is stopped.
import './requireServerPackages.js';
import { fork } from 'node:child_process';
import { spawnExpo } from './expoCli.js';

const children = [];
let isStopping = false;

function stopChildren() {
    isStopping = true;
    children.forEach((child) => child.kill('SIGTERM'));
}

function superviseChild(child) {
    children.push(child);
    child.once('exit', (exitCode) => {
        if (!isStopping) {
            process.exitCode = exitCode ?? 1;
            stopChildren();
        }
    });
}

function startExpo({ apiPort, metroPort }) {
    if (!isStopping) {
        const env = { EXPO_PUBLIC_API_PORT: String(apiPort) };
        superviseChild(spawnExpo(['start', 'dev', '--port', String(metroPort)], { env }));
    }
}

['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, stopChildren));

// Only Expo reads the keyboard. The server sends its settings once it is ready.
const server = fork(new URL('../server/dev/main.js', import.meta.url), process.argv.slice(2), {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
superviseChild(server);
server.once('message', startExpo);
