/** "24.0 °C → 23.5 °C". A value that was only set, or only existed before, stands alone. */
export function formatChangeValues({ before, after }) {
    return [before, after].filter((value) => value !== null).join(' → ');
}
