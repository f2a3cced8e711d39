import deburr from 'lodash/deburr';

function normaliseText(text) {
    return deburr(text).toLowerCase();
}

/** True when every word of `query` occurs in `texts`, ignoring case and accents. Null texts are skipped. */
export function matchesSearch(query, ...texts) {
    const searchedText = normaliseText(texts.join(' '));
    return normaliseText(query)
        .split(/\s+/)
        .every((word) => searchedText.includes(word));
}
