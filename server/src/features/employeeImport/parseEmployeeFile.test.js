import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {parseEmployeeFile} from './parseEmployeeFile.js';

const CLEAN_FILE = 'name,email\nTomás Álvarez,tomas@example.test\nLena Schmidt,lena@example.test\n';

const parseText = text => parseEmployeeFile(Buffer.from(text));
const listPeople = text =>
  parseText(text).map(({row, errorCode}) => errorCode ?? [row.name, row.email]);
const matchErrorCode = code => expect.objectContaining({code});

test.each([
  ['no change', CLEAN_FILE],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF line endings', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['another header case', CLEAN_FILE.replace('name,email', 'Full Name,E-MAIL')],
  ['a Spanish header', CLEAN_FILE.replace('name,email', 'Nombre,Correo electrónico')],
  ['another column order', CLEAN_FILE.replace(/(.+),(.+)/g, '$2,$1')],
  ['an extra column', CLEAN_FILE.replaceAll('\n', ',Finance\n')],
  ['stray spaces', CLEAN_FILE.replaceAll(',', ' ,\u00a0 ')],
  ['quotes after a space', CLEAN_FILE.replace(/(.+),(.+)/g, '"$1", "$2"')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,\n')],
  ['a title row with a comma', `Staff, March 2027\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['a repeated header', `${CLEAN_FILE}name,email\n`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['separate name columns', CLEAN_FILE.replaceAll(' ', ',').replace('name', 'Name,Surname')],
])('reads the same people from a file with %s', (_variant, text) => {
  expect(listPeople(text)).toEqual([
    ['Tomás Álvarez', 'tomas@example.test'],
    ['Lena Schmidt', 'lena@example.test'],
  ]);
});

test.each([
  ['Ana,', 'EMAIL_MISSING'],
  ['Ana,ana@', 'EMAIL_INVALID'],
  [',ana@example.test', 'NAME_MISSING'],
  ['TomÃ¡s,tomas@example.test', 'NAME_INVALID'],
  ['?ukasz,lukasz@example.test', 'NAME_INVALID'],
  ['Ana,ana@example.test,chief', 'ROLE_UNKNOWN'],
  ['Ruiz, Ana,ana@example.test,admin', 'TOO_MANY_FIELDS'],
])('reports the line %j as %s', (line, errorCode) => {
  expect(listPeople(`name,email,roles\n${line}`)).toEqual([errorCode]);
});

test('counts titles, empty rows and quoted line breaks in line numbers', () => {
  const text = 'Staff\n\nname,email,note\nAna,ana@example.test,"a\nb"\n\nBo,bo@example.test,';

  expect(parseText(text).map(({row}) => row.line)).toEqual([4, 7]);
});

test.each([
  ['Latin-1 bytes', Buffer.from(CLEAN_FILE, 'latin1'), 'IMPORT_NOT_UTF8'],
  ['no email column', 'name,phone\nAna,123', 'IMPORT_HEADER_MISSING'],
  ['two email columns', 'name,email,Email\n', 'IMPORT_COLUMN_AMBIGUOUS'],
  ['an unclosed quote', `${CLEAN_FILE}"Ana,ana@example.test\n`, 'IMPORT_QUOTE_UNCLOSED'],
  ['20,001 rows', `name,email\n${'Ana,ana@example.test\n'.repeat(20001)}`, 'IMPORT_TOO_MANY_ROWS'],
])('refuses a file with %s', (_variant, file, code) => {
  expect(() => parseText(file)).toThrow(matchErrorCode(code));
});

test('reads back any name written with any delimiter', () => {
  const nameArbitrary = fc
    .stringMatching(/^[A-Zñé李][a-zü,;|' -]{0,20}[a-z]$/)
    .filter(name => !name.includes('  '));
  fc.assert(
    fc.property(nameArbitrary, fc.constantFrom(',', ';', '\t', '|'), (name, delimiter) => {
      const text = Papa.unparse([{name, email: 'a@example.test'}], {delimiter});
      expect(listPeople(text)).toEqual([[name, 'a@example.test']]);
    }),
  );
});
