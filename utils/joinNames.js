const MAX_LISTED_NAMES = 3;

/** "A", "A and B", "A, B and C" or "A, B, C and 4 more" */
export function joinNames(names, conjunction = 'and', maxCount = MAX_LISTED_NAMES) {
    const parts =
        names.length > maxCount ? [...names.slice(0, maxCount), `${names.length - maxCount} more`] : names;
    return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
