import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

/**
 * Streams a CSV download. The byte order mark makes Excel read UTF-8, and text that starts like a formula gets a
 * leading apostrophe. Pass numbers as numbers, so that a negative one is not escaped.
 * @param {Iterable<Array> | AsyncIterable<Array>} rows The cells of each row, in the order of `headers`.
 */
export async function sendCsv(response, { fileName, headers, rows }) {
    response.attachment(fileName).type('text/csv; charset=utf-8');
    await pipeline(
        rows,
        stringify({
            bom: true,
            header: true,
            columns: headers,
            escape_formulas: true,
            record_delimiter: 'windows',
            quote_record_delimiter: true,
        }),
        response,
    ).catch(ignoreCancelledDownload);
}

/** A client that leaves mid-download is no fault of the server. */
function ignoreCancelledDownload(error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
    }
}
