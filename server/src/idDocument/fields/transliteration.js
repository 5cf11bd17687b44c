// ICAO Doc 9303 transliterations, with the variants that issuers use. Other Latin letters lose
// their diacritics, and upper-casing turns ß into SS.
const LATIN_SPELLINGS = {
  Ä: ['AE', 'A'],
  Å: ['AA', 'A'],
  Æ: ['AE'],
  Ð: ['D'],
  Đ: ['D', 'DJ'],
  Ħ: ['H'],
  Ł: ['L'],
  Ñ: ['N', 'NXX'],
  Ŋ: ['N'],
  Ö: ['OE', 'O'],
  Ø: ['OE', 'O'],
  Œ: ['OE'],
  Þ: ['TH'],
  Ŧ: ['T'],
  Ü: ['UE', 'U', 'UXX'],
  ẞ: ['SS'],
};
const CYRILLIC_SPELLINGS = {
  А: ['A'],
  Б: ['B'],
  В: ['V'],
  Г: ['G', 'H'],
  Ґ: ['G'],
  Д: ['D'],
  Ђ: ['D', 'DJ'],
  Е: ['E'],
  Ё: ['E'],
  Є: ['IE', 'YE'],
  Ж: ['ZH', 'Z'],
  З: ['Z'],
  И: ['I', 'Y'],
  І: ['I'],
  Ї: ['I', 'YI'],
  Й: ['I', 'Y'],
  Ј: ['J'],
  К: ['K'],
  Л: ['L'],
  Љ: ['LJ'],
  М: ['M'],
  Н: ['N'],
  Њ: ['NJ'],
  О: ['O'],
  П: ['P'],
  Р: ['R'],
  С: ['S'],
  Т: ['T'],
  Ћ: ['C'],
  У: ['U'],
  Ў: ['U'],
  Ф: ['F'],
  Х: ['KH', 'H'],
  Ц: ['TS', 'C'],
  Ч: ['CH', 'C'],
  Џ: ['DZ'],
  Ш: ['SH', 'S'],
  Щ: ['SHCH', 'SHT'],
  Ъ: ['IE', 'A'],
  Ы: ['Y'],
  Ь: [''],
  Э: ['E'],
  Ю: ['IU', 'YU'],
  Я: ['IA', 'YA'],
};

function listSpellings(letter) {
  const plainLetter = letter.normalize('NFKD').replace(/\P{L}/gu, '');
  return LATIN_SPELLINGS[letter] ?? CYRILLIC_SPELLINGS[letter] ?? [plainLetter];
}

/** Splits a typed name into upper-case words. As in ICAO 9303, an apostrophe joins its parts. */
export function splitName(fullName) {
  return (
    fullName
      .toUpperCase()
      .normalize('NFC')
      .replace(/['’ʼ`]/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

/** Every index at which a transliteration of `word` that starts at startIndex of `text` ends. */
export function findSpellingEnds(word, text, startIndex) {
  let indexes = [startIndex];
  for (const letter of word) {
    const nextIndexes = indexes.flatMap(index =>
      listSpellings(letter)
        .filter(spelling => text.startsWith(spelling, index))
        .map(spelling => index + spelling.length),
    );
    indexes = [...new Set(nextIndexes)];
  }
  return indexes.filter(index => index > startIndex);
}

/** The recommended transliteration of `word`. */
export function transliterateWord(word) {
  return [...word].map(letter => listSpellings(letter)[0]).join('');
}
