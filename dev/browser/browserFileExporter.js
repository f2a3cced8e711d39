function downloadBlob(fileName, blob) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}

export const browserFileExporter = {
    async shareCsv(fileName, stream) {
        downloadBlob(fileName, await new Response(stream).blob());
    },

    /** A page cannot write a PDF without the print dialog, so this downloads the printable HTML. */
    async sharePdf(fileName, html) {
        downloadBlob(`${fileName}.html`, new Blob([html], { type: 'text/html' }));
    },

    /** Downloads are out of a page's reach. */
    async deleteFiles() {},
};
