import escape from 'lodash/escape';

function renderValue(value) {
    if (Array.isArray(value)) {
        return value.map(renderValue).join('');
    }
    return value?.markup ?? (value === false ? '' : escape(value));
}

/**
 * A template tag that returns `{ markup }`. It escapes every value except the results of other such templates.
 * Arrays are joined, and false, null and undefined give nothing.
 */
export function html(strings, ...values) {
    return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
