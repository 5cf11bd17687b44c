const MAX_VISIBLE_CHARACTERS = 4;

/** Drops separators and case, so that every spelling of one number has the same hash. */
export function normaliseIdNumber(idNumber) {
  return idNumber.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Shows the last four characters, and never more than half of the number. */
export function maskIdNumber(idNumber) {
  const number = normaliseIdNumber(idNumber);
  const visibleCount = Math.min(MAX_VISIBLE_CHARACTERS, Math.floor(number.length / 2));
  return `•••• ${number.slice(number.length - visibleCount)}`;
}
