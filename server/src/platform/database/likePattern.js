export function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** A LIKE pattern that matches text literally anywhere in a value, or null for no text. */
export function buildContainsPattern(text) {
  return text ? `%${escapeLikePattern(text)}%` : null;
}
