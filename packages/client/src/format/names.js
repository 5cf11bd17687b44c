const AVATAR_TONES = ['primary', 'accent', 'success', 'warning'];

const splitWords = name => (name ?? '').split(/\s+/).filter(Boolean);

export function getFirstName(name) {
  return splitWords(name)[0] ?? '';
}

export function getInitials(name) {
  const words = splitWords(name);
  const outerWords = words.length > 2 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, where word[0] would cut a surrogate pair.
  return outerWords.map(word => Array.from(word)[0].toUpperCase()).join('');
}

/** A tone that is the same for one name on every screen. */
export function getAvatarTone(name) {
  const checksum = Array.from(name ?? '').reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** Joins the parts that are present: "Today 15:30 · Brightline Ltd". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
