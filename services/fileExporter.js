import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS takes the margins from this option, and Android from the document's @page rule.
const MARGINS_POINTS = { top: 45, right: 40, bottom: 45, left: 40 };

/** Writes `stream` to a file chunk by chunk, so memory use is independent of its size, and shares it. */
async function shareCsv(fileName, stream) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await stream.pipeTo(file.writableStream());
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const fileExporter = { shareCsv, sharePdf };
