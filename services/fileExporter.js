import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS takes the margins from this option, and Android from the document's @page rule.
const MARGINS_POINTS = { top: 45, right: 40, bottom: 45, left: 40 };

// The app that receives a file can read it after the share sheet has closed, so files stay until the session ends.
function getExportDirectory() {
    return new Directory(Paths.cache, 'exports');
}

function prepareFile(fileName) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    return new File(directory, fileName);
}

/** Writes `stream` to a file chunk by chunk, so memory use is independent of its size, and shares it. */
async function shareCsv(fileName, stream) {
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    await stream.pipeTo(file.writableStream());
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
    const file = prepareFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
        directory.delete();
    }
}

export const fileExporter = { shareCsv, sharePdf, deleteFiles };
