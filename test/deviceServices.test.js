import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { fileExporter } from '../services/fileExporter';
import { secureStorage } from '../services/secureStorage';

// expo-file-system brings its own in-memory mock.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}));

function createTextStream(chunks) {
    return new ReadableStream({
        start(controller) {
            chunks.forEach((chunk) => controller.enqueue(new TextEncoder().encode(chunk)));
            controller.close();
        },
    });
}

function getSharedFile() {
    return new File(shareAsync.mock.lastCall[0]);
}

test('shares a CSV file with every chunk of the download', async () => {
    await fileExporter.shareCsv('audit.csv', createTextStream(['Site\n', 'Depot\n']));

    expect(await getSharedFile().text()).toBe('Site\nDepot\n');
});

test('replaces an earlier export of the same name', async () => {
    await fileExporter.shareCsv('audit.csv', createTextStream(['a longer export']));

    await fileExporter.shareCsv('audit.csv', createTextStream(['short']));

    expect(await getSharedFile().text()).toBe('short');
});

test('shares the printed PDF under the given name', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.create();
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

    await fileExporter.sharePdf('report.pdf', '<h1>Report</h1>');

    expect([getSharedFile().name, getSharedFile().exists]).toEqual(['report.pdf', true]);
});

test('deletes the exported files', async () => {
    await fileExporter.shareCsv('audit.csv', createTextStream(['Site\n']));

    await fileExporter.deleteFiles();

    expect(getSharedFile().exists).toBe(false);
});

test('writes and reads tokens with a keychain setting that keeps them out of backups', async () => {
    const options = { keychainAccessible: 'this device only' };

    await secureStorage.setItem('tokens', 'secret');
    await secureStorage.getItem('tokens');

    expect(setItemAsync).toHaveBeenCalledWith('tokens', 'secret', options);
    expect(getItemAsync).toHaveBeenCalledWith('tokens', options);
});
