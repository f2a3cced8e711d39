// About 40 pages. The phone lays out the whole document in memory.
export const MAX_PDF_ENTRY_COUNT = 1000;
const PAGE_SIZE = 200;

/** Resolves to `{ items, timezone }` with every entry of `query`, or to null when there are too many for a PDF. */
export async function fetchPrintableEntries(api, query) {
    const items = [];
    let cursor;
    while (items.length < MAX_PDF_ENTRY_COUNT) {
        const page = await api.GET('/audit', { params: { query: { ...query, cursor, limit: PAGE_SIZE } } });
        items.push(...page.items);
        if (page.next_cursor === null) {
            return { items, timezone: page.timezone };
        }
        cursor = page.next_cursor;
    }
    return null;
}
