import {computeEditDistance} from './editDistance.js';
import {isSpellingContradicted, isSpellingUncertain} from './spellingEvidence.js';
import {findSpellingEnds, splitName, transliterateWord} from './transliteration.js';

// OCR can drop the spaces of a name. This bounds the search for the words that it ran together.
const MAX_JOINED_WORD_COUNT = 4;
const MAX_MISREAD_RATIO = 0.34;
// The surname and given names of one person lie within this many line heights.
const MAX_NAME_BLOCK_HEIGHT = 4;
const NAME_LABEL_PATTERN =
  /^\W*(\d\W*)?((SUR|FULL ?|FIRST ?|LAST ?|GIVEN ?|FAMILY ?)?NAMES?|APELLIDOS?|NOMBRES?|[LF]N)\b/;
const RELATIVE_LABEL_PATTERN =
  /FATHER|MOTHER|HUSBAND|SPOUSE|\b[SDWC]\/[ODW]\b|\b(SON|DAUGHTER|WIFE) ?OF/;

function splitWords(text) {
  return text.replaceAll("'", '').match(/[A-Z]+/g) ?? [];
}

/** The typed words that, joined in some order, spell `text` from startIndex on; otherwise null. */
function findSpellingWords(text, typedWords, startIndex = 0, usedWords = []) {
  if (startIndex === text.length) return usedWords;
  if (usedWords.length === MAX_JOINED_WORD_COUNT) return null;
  for (const word of typedWords.filter(typedWord => !usedWords.includes(typedWord))) {
    for (const endIndex of findSpellingEnds(word, text, startIndex)) {
      const words = findSpellingWords(text, typedWords, endIndex, [...usedWords, word]);
      if (words) return words;
    }
  }
  return null;
}

/** For each document word, the typed words that spell it, alone or joined with a neighbour. */
function alignWords(documentWords, typedWords) {
  return documentWords.map((word, index) => {
    const spellings = [
      word,
      word + (documentWords[index + 1] ?? ''),
      (documentWords[index - 1] ?? '') + word,
    ];
    return spellings.map(text => findSpellingWords(text, typedWords)).find(Boolean) ?? [];
  });
}

function isMisreadingOf(mrzWord, typedWord) {
  const spelling = transliterateWord(typedWord);
  return computeEditDistance(mrzWord, spelling) <= spelling.length * MAX_MISREAD_RATIO;
}

/**
 * A typed word matches if the zone spells it, or if it is printed exactly and the zone holds a
 * misread or truncated form of it. All surnames and one given name must have been typed.
 */
function matchesMrzName({surnames, givenNames, isTruncated}, typedWords, printedWords) {
  const mrzWords = [...surnames, ...givenNames];
  const alignment = alignWords(mrzWords, typedWords).map((words, index) => {
    if (words.length > 0) return words;
    const isCutOff = isTruncated && index === mrzWords.length - 1;
    return printedWords.filter(
      word =>
        isMisreadingOf(mrzWords[index], word) ||
        (isCutOff && transliterateWord(word).startsWith(mrzWords[index])),
    );
  });
  const isTyped = words => words.length > 0;
  return (
    typedWords.every(word => alignment.flat().includes(word)) &&
    alignment.slice(0, surnames.length).every(isTyped) &&
    (givenNames.length === 0 || alignment.slice(surnames.length).some(isTyped))
  );
}

function isWithinLineHeights(line, firstLine, lineHeightCount) {
  const offset = (line.top - firstLine.top) / (firstLine.bottom - firstLine.top);
  return line.pageIndex === firstLine.pageIndex && offset > -0.5 && offset < lineHeightCount;
}

/** Drops the name of a parent or spouse, which Indian cards print beside or below its label. */
function removeRelatives(printedLines) {
  const labels = printedLines.filter(({text}) => RELATIVE_LABEL_PATTERN.test(text));
  return printedLines.filter(line => !labels.some(label => isWithinLineHeights(line, label, 2)));
}

/** Without a zone, the typed words must make up whole printed lines that lie together. */
function matchesPrintedName(printedLines, typedWords) {
  const nameLines = removeRelatives(printedLines).flatMap(line => {
    const alignment = alignWords(splitWords(line.text.replace(NAME_LABEL_PATTERN, '')), typedWords);
    // A middle name may be left out; the first and last words may not.
    const isName = alignment.length > 0 && alignment[0].length > 0 && alignment.at(-1).length > 0;
    return isName ? [{...line, words: alignment.flat()}] : [];
  });
  return nameLines.some(firstLine => {
    const words = nameLines
      .filter(line => isWithinLineHeights(line, firstLine, MAX_NAME_BLOCK_HEIGHT))
      .flatMap(line => line.words);
    return typedWords.every(word => words.includes(word));
  });
}

function listReadWords({mrz, printedLines}) {
  return [
    ...mrz.names.flatMap(({surnames, givenNames}) => [...surnames, ...givenNames]),
    ...printedLines.flatMap(({text}) => splitWords(text)),
  ];
}

function listReadingsOf(word, typedWords, readWords) {
  return readWords.filter(readWord => findSpellingWords(readWord, typedWords)?.includes(word));
}

function hasUncertainWord(typedWords, readWords, letterAlternatives) {
  return typedWords.some(word => {
    const readings = listReadingsOf(word, typedWords, readWords);
    return (
      readings.length > 0 &&
      readings.every(reading => isSpellingUncertain(reading, letterAlternatives))
    );
  });
}

function hasContradictedWord(typedWords, readWords) {
  // Another transliteration, or another of the holder's names, is not an alternative spelling.
  const otherWords = readWords.filter(readWord => !findSpellingWords(readWord, typedWords));
  return typedWords.some(word => {
    const spelling = transliterateWord(word);
    const ownReadings = listReadingsOf(word, typedWords, readWords).map(() => spelling);
    return (
      ownReadings.length > 0 && isSpellingContradicted(spelling, [...ownReadings, ...otherWords])
    );
  });
}

/** Whether `fullName` is the holder's, in any word order and any ICAO 9303 transliteration. */
export function matchesName(fullName, {mrz, printedLines, letterAlternatives}) {
  const typedWords = [...new Set(splitName(fullName))];
  if (typedWords.length === 0) return false;
  const readWords = listReadWords({mrz, printedLines});
  if (hasUncertainWord(typedWords, readWords, letterAlternatives)) return false;
  // One printed word, such as a town, cannot be told from a mononym.
  if (mrz.names.length === 0) {
    return typedWords.length > 1 && matchesPrintedName(printedLines, typedWords);
  }
  if (hasContradictedWord(typedWords, readWords)) return false;
  const printedWords = printedLines.flatMap(({text}) =>
    alignWords(splitWords(text), typedWords).flat(),
  );
  return mrz.names.some(name => matchesMrzName(name, typedWords, printedWords));
}
