/** A sort comparator that puts "Room 9" before "Room 10". */
export const compareNaturally = new Intl.Collator('en', { numeric: true }).compare;
