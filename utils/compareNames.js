/** Sorts names as people expect: "Room 9" before "Room 10". */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
