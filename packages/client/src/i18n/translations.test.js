import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ERROR_STATUSES} from '@portico/domain/errors';
import {API_KEY_SCOPES, DATASET_NAMES, WEBHOOK_EVENT_TYPES} from '@portico/domain/integrations';
import {NOTIFICATION_CATEGORIES} from '@portico/domain/notifications';
import {IMPORT_LINE_ERROR_CODES} from '@portico/domain/organisations';
import {expect, test} from 'vitest';
import {CLIENT_ERROR_CODES} from '../api/errors.js';
import {translations as en} from './en/index.js';
import {translations as es} from './es/index.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../../..');
const CLIENT_DIRECTORIES = ['packages/client/src', 'mobile/src', 'web/src'];
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

const englishTexts = new Map(listEntries(en));
const spanishTexts = new Map(listEntries(es));
const englishKeys = [...englishTexts.keys()];

const isMissing = key => !englishTexts.has(key) && !englishTexts.has(`${key}_other`);

/** The first capture group of every match of `pattern` in the directories' production source. */
function findInSource(directories, pattern) {
  const matches = directories
    .map(directory => path.join(ROOT_DIRECTORY, directory))
    .flatMap(directory =>
      readdirSync(directory, {recursive: true}).map(name => path.join(directory, name)),
    )
    .filter(filePath => /(?<!\.test)\.jsx?$/.test(filePath))
    .flatMap(filePath => [...readFileSync(filePath, 'utf8').matchAll(pattern)]);
  expect(matches).not.toHaveLength(0);
  return [...new Set(matches.map(match => match[1]))];
}

function listVariables(key, text = '') {
  const names = new Set(text.match(/(?<={{)\w+/g));
  // A singular form may spell its count out: "un día".
  if (key.endsWith('_one')) names.delete('count');
  return [...names].sort().join();
}

test('has every English key in Spanish', () => {
  expect(englishKeys.filter(key => !spanishTexts.has(key))).toEqual([]);
});

test('has every Spanish key in English', () => {
  expect([...spanishTexts.keys()].filter(key => !englishTexts.has(key))).toEqual([]);
});

test('uses the same interpolation variables in both languages', () => {
  const differingKeys = englishKeys.filter(
    key => listVariables(key, englishTexts.get(key)) !== listVariables(key, spanishTexts.get(key)),
  );

  expect(differingKeys).toEqual([]);
});

test('has both forms of every plural', () => {
  const expectedKeys = englishKeys
    .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap(key => ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX_PATTERN, suffix)));

  expect(expectedKeys.filter(isMissing)).toEqual([]);
});

test.each([
  ['server error code', Object.keys(ERROR_STATUSES), code => `errors.${code}`],
  ['client error code', CLIENT_ERROR_CODES, code => `errors.${code}`],
  ['import line error', IMPORT_LINE_ERROR_CODES, code => `employeeImport.lineErrors.${code}`],
  ['notification category', NOTIFICATION_CATEGORIES, name => `settings.categories.${name}.label`],
  ['export dataset', DATASET_NAMES, name => `dataExports.datasets.${name}.label`],
  ['API key scope', API_KEY_SCOPES, scope => `integrations.scopes.${scope.replace(':', '.')}`],
  ['webhook event type', WEBHOOK_EVENT_TYPES, type => `integrations.events.${type}`],
])('translates every %s', (_description, values, getKey) => {
  expect(values.map(getKey).filter(isMissing)).toEqual([]);
});

test('translates every named validation rule', () => {
  const rules = findInSource(
    ['packages/domain/src', 'packages/client/src', 'server/src/features'],
    /(?:formattedField\(|\.test\(|createFieldError\([^,]+,)\s*'(\w+)'/g,
  );

  expect(rules.filter(rule => isMissing(`validation.${rule}`))).toEqual([]);
});

test('has every key that the source passes to t() as a literal', () => {
  expect(findInSource(CLIENT_DIRECTORIES, /\bt\(\s*'([^']+)'/g).filter(isMissing)).toEqual([]);
});

test('has keys under every prefix that the source passes to t() in a template', () => {
  const prefixes = findInSource(CLIENT_DIRECTORIES, /\bt\(\s*`([^`$]+)\$/g);

  expect(prefixes.filter(prefix => !englishKeys.some(key => key.startsWith(prefix)))).toEqual([]);
});
