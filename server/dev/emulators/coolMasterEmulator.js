import { setTimeout as sleep } from 'node:timers/promises';
import { executeCommand } from './coolMasterCommands.js';
import { createEquipment } from './equipment.js';
import { startTcpServer } from './tcpServer.js';

const PROMPT = '>';
const MAX_RECORDED_COMMANDS = 1000;
const READ_COMMAND_PATTERN = /^(ls2?|query|set|line|props)\b|^lock \S+$/;

// `louvre` is the device's letter, or null for a unit without one. `refusal` is the exit code for every write.
const UNIT_DEFAULTS = { louvre: 'h', locks: {}, refusal: null };

/**
 * Emulates a CoolMaster's ASCII interface on a loopback TCP port. Each unit needs an `address` such as L1.100;
 * equipment.js lists its other properties, and takes the options that are not named here.
 */
export async function startCoolMasterEmulator({
    port,
    temperatureScale = 'C',
    brandCode = 'DK',
    ...options
}) {
    const equipment = createEquipment({ ...options, unitDefaults: UNIT_DEFAULTS });
    const device = { equipment, temperatureScale, brandCode, replyDelayMs: 0 };
    const writeCommands = [];

    async function handleCommand(socket, commandLine) {
        if (commandLine && !READ_COMMAND_PATTERN.test(commandLine)) {
            writeCommands.push(commandLine);
            writeCommands.splice(0, writeCommands.length - MAX_RECORDED_COMMANDS);
        }
        const lines = commandLine ? executeCommand(device, commandLine) : [];
        if (device.replyDelayMs > 0) {
            await sleep(device.replyDelayMs, null, { ref: false });
        }
        socket.write(lines.map((line) => `${line}\r\n`).join('') + PROMPT);
    }

    function handleConnection(socket) {
        let partialLine = '';
        let lastReply = Promise.resolve();
        socket.setEncoding('utf8').write(PROMPT);
        socket.on('data', (text) => {
            const commandLines = (partialLine + text).split(/\r\n|\r|\n/);
            partialLine = commandLines.pop();
            for (const commandLine of commandLines) {
                lastReply = lastReply.then(() => handleCommand(socket, commandLine));
            }
        });
    }

    const { addUnit, getUnit, listUnits, updateUnit } = equipment;
    return {
        ...(await startTcpServer({ port, handleConnection })),
        addUnit,
        getUnit,
        listUnits,
        updateUnit,
        writeCommands,
        /** Changes `temperatureScale` or `replyDelayMs`. */
        updateDevice: (changes) => Object.assign(device, changes),
    };
}
