import { once } from 'node:events';
import { createServer } from 'node:net';
import jsmodbus from 'jsmodbus';

const ADDRESS_COUNT = 0x10000;

function createWordTable(wordsByAddress = {}) {
    const table = Buffer.alloc(ADDRESS_COUNT * 2);
    for (const [address, words] of Object.entries(wordsByAddress)) {
        [words].flat().forEach((word, index) => table.writeUInt16BE(word, (Number(address) + index) * 2));
    }
    return table;
}

function createBitTable(setAddresses = []) {
    const table = Buffer.alloc(ADDRESS_COUNT / 8);
    for (const address of setAddresses) {
        table[address >> 3] |= 1 << (address % 8);
    }
    return table;
}

/**
 * A Modbus TCP server from jsmodbus, which shares no code with the driver. `holding` and `input` give words by
 * their first address, and `coils` and `discrete` list the addresses that are 1.
 */
export async function startJsmodbusServer({ holding, input, coils, discrete }) {
    const tcpServer = createServer((socket) => socket.on('error', () => socket.destroy()));
    const server = new jsmodbus.server.TCP(tcpServer, {
        holding: createWordTable(holding),
        input: createWordTable(input),
        coils: createBitTable(coils),
        discrete: createBitTable(discrete),
    });
    const writes = [];
    for (const eventName of ['preWriteSingleRegister', 'preWriteMultipleRegisters']) {
        server.on(eventName, ({ body }) => {
            writes.push({
                function: body.fc,
                address: body.address,
                word: body.value ?? body.values.readUInt16BE(0),
            });
        });
    }
    await once(tcpServer.listen(0, '127.0.0.1'), 'listening');

    return {
        host: '127.0.0.1',
        port: tcpServer.address().port,
        writes,
        getHoldingWord: (address) => server.holding.readUInt16BE(address * 2),
        getCoil: (address) => (server.coils[address >> 3] >> (address % 8)) & 1,
        stop: () => void tcpServer.close(),
    };
}
