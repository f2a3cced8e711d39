import memoize from 'lodash/memoize';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is one thousand in some locales and one in others.
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Parses typed `text` with a decimal point or comma. Returns null unless it is one unambiguous number. */
export function parseDecimal(text) {
    const trimmedText = text.trim().replace('−', '-');
    if (!DECIMAL_PATTERN.test(trimmedText) || AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) {
        return null;
    }
    const value = Number(trimmedText.replace(',', '.'));
    return Number.isFinite(value) ? value : null;
}

// `toLocaleString` constructs a formatter on each call, which is slow on Hermes.
const getNumberFormatter = memoize(
    (fractionDigits) =>
        new Intl.NumberFormat('en-GB', {
            minimumFractionDigits: fractionDigits,
            maximumFractionDigits: fractionDigits,
        }),
);

/** "3,540.0" */
export function formatNumber(value, fractionDigits = 0) {
    return getNumberFormatter(fractionDigits).format(value);
}

/** "1 unit", "3 units" */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
    return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
