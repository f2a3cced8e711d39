/** Parses decimal text with a point or a comma. Returns undefined for anything else, exponents included. */
export function parseDecimal(text) {
    return /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : undefined;
}
