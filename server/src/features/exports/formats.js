import Papa from 'papaparse';

// Excel reads a file without this mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

async function* formatCsv(batches) {
  let hasHeader = false;
  for await (const {columnNames, rows} of batches) {
    if (!hasHeader) yield `${BYTE_ORDER_MARK}${columnNames.join(',')}\r\n`;
    hasHeader = true;
    if (rows.length > 0) yield `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
  }
}

async function* formatJson(batches) {
  let separator = '[\n';
  for await (const {columnNames, rows} of batches) {
    if (rows.length === 0) continue;
    const lines = rows.map(row =>
      JSON.stringify(Object.fromEntries(columnNames.map((name, index) => [name, row[index]]))),
    );
    yield separator + lines.join(',\n');
    separator = ',\n';
  }
  yield separator === '[\n' ? '[]\n' : '\n]\n';
}

/** Each formatter turns the batches of readInBatches into chunks of text. */
export const FORMATTERS = {csv: formatCsv, json: formatJson};
