import { useState } from 'react';

import { ApiError } from '../services/api/ApiError';
import { useMutation } from './useMutation';
import { useRuntime } from './useRuntime';

const EXPORT_FAILED_PROBLEM = {
    status: 0,
    code: 'export_failed',
    title: 'The file could not be saved or shared.',
};

/** Replaces the characters that a file system or a URI reserves, since a name can contain a site's name. */
function createFileName(name, extension) {
    return `${name.replace(/[\s\\/:*?"<>|#%[\]^{}`]+/g, '-')}.${extension}`;
}

function throwExportError(cause) {
    throw new ApiError(EXPORT_FAILED_PROBLEM, { cause });
}

/**
 * Creates a file and opens the share sheet. Errors are shown as in `useMutation`.
 * `pendingFormat` is 'csv' or 'pdf' while an export runs, and null otherwise.
 */
export function useFileExport() {
    const { fileExporter } = useRuntime().services;
    const [format, setFormat] = useState(null);
    const { mutate, isPending, isDisabled, error } = useMutation((api, runExport) => runExport(api));

    /** Streams the response of GET `path` to `name`.csv. */
    function exportCsv({ name, path, params }) {
        setFormat('csv');
        return mutate(async (api) => {
            const stream = await api.GET(path, { params, parseAs: 'stream' });
            await fileExporter.shareCsv(createFileName(name, 'csv'), stream).catch(throwExportError);
        });
    }

    /** Prints the result of `createHtml(api)` to `name`.pdf. A result of null cancels the export. */
    function exportPdf({ name, createHtml }) {
        setFormat('pdf');
        return mutate(async (api) => {
            const html = await createHtml(api);
            if (html !== null) {
                await fileExporter.sharePdf(createFileName(name, 'pdf'), html).catch(throwExportError);
            }
        });
    }

    return { exportCsv, exportPdf, pendingFormat: isPending ? format : null, isDisabled, error };
}
