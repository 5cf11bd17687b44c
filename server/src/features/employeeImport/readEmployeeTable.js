import {ApiError} from '@portico/domain/errors';
import {MAX_IMPORT_ROW_COUNT} from '@portico/domain/organisations';
import Papa from 'papaparse';
import {findColumnIndexes} from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
// Leaves room for an empty row after each record.
const MAX_PARSED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
const CONTENT_PATTERN = /[^\s,;|"]/;

function decodeText(file) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(file);
  } catch {
    throw new ApiError('IMPORT_NOT_UTF8', 'file must be CSV text encoded as UTF-8');
  }
}

// Papa Parse guesses from the first rows' field counts, which a title above the header defeats.
function findHeader(text) {
  for (const delimiter of DELIMITERS) {
    const {data: rows} = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
    });
    const headerIndex = rows.findIndex(findColumnIndexes);
    if (headerIndex >= 0) {
      return {delimiter, headerIndex, columnIndexes: findColumnIndexes(rows[headerIndex])};
    }
  }
  throw new ApiError(
    'IMPORT_HEADER_MISSING',
    'file must be UTF-8 CSV with a header row that has the columns name and email',
  );
}

function normaliseCell(cell = '') {
  return (
    cell
      .normalize('NFC')
      .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
      .trim()
      // Quotes remain when a space follows the delimiter, and in Excel's ="007" text form.
      .replace(/^=?"([^"]*)"$/, '$1')
      // Exports prefix an apostrophe to text that a spreadsheet would run as a formula.
      .replace(/^'(?=[=+\-@])/, '')
      .trim()
  );
}

function createRowCountError() {
  const max = MAX_IMPORT_ROW_COUNT;
  return new ApiError('IMPORT_TOO_MANY_ROWS', `file must have at most ${max} rows`, {max});
}

function parseRows(text, delimiter) {
  const {data, errors, meta} = Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: MAX_PARSED_ROW_COUNT,
    fastMode: false,
  });
  if (meta.truncated && CONTENT_PATTERN.test(text.slice(meta.cursor))) throw createRowCountError();
  if (errors.length > 0) {
    const line = text.slice(0, errors[0].index).split('\n').length;
    throw new ApiError('IMPORT_QUOTE_UNCLOSED', `line ${line} has an unbalanced quote`, {line});
  }
  let nextLine = 1;
  return data.map(cells => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return {line, cells};
  });
}

/** Returns `{line, hasExtraFields, fields}` for each record, with a string for every column. */
export function readEmployeeTable(file) {
  const text = decodeText(file).replace(/\r\n?/g, '\n');
  const {delimiter, headerIndex, columnIndexes} = findHeader(text);
  const [header, ...rows] = parseRows(text, delimiter).slice(headerIndex);
  const hasContent = cells => cells.some(cell => cell.trim() !== '');
  const isRepeatedHeader = cells =>
    cells[columnIndexes.email] === header.cells[columnIndexes.email];
  const recordRows = rows.filter(({cells}) => hasContent(cells) && !isRepeatedHeader(cells));
  if (recordRows.length > MAX_IMPORT_ROW_COUNT) throw createRowCountError();

  const columns = Object.entries(columnIndexes);
  return recordRows.map(({line, cells}) => ({
    line,
    hasExtraFields: hasContent(cells.slice(header.cells.length)),
    fields: Object.fromEntries(
      columns.map(([column, index]) => [column, normaliseCell(cells[index])]),
    ),
  }));
}
