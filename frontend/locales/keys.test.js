// Compares the English messages with the keys that the source names.
import fs from 'node:fs';
import path from 'node:path';
import { flattenMessages } from '../test/flattenMessages';
import en from './en';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const EXCLUDED_PATH_PATTERN = /^(test|node_modules|dist|android|ios)\/|\.test\.js$/;
const PLURAL_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|other)$/;
// A quoted key, the prefix of a group of keys, or a template such as `zones.${zone}`.
const REFERENCE_PATTERN = /(\bt\(\s*)?['"`](\w+(?:\.(?:\w|\$\{[^}]+\})+)+)['"`]/g;

function readFiles(directory, isIncluded) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(isIncluded)
    .map((filePath) => fs.readFileSync(path.join(directory, filePath), 'utf8'));
}

function listReferences() {
  const isSource = (filePath) => filePath.endsWith('.js') && !EXCLUDED_PATH_PATTERN.test(filePath);
  return readFiles(SOURCE_DIRECTORY, isSource)
    .flatMap((source) => [...source.matchAll(REFERENCE_PATTERN)])
    .filter(([, translateCall, reference]) => translateCall || reference.split('.')[0] in en)
    .map(([, , reference]) => reference);
}

function toKeyPattern(reference) {
  const pattern = reference.replace(/\$\{[^}]+\}|\./g, (part) => (part === '.' ? '\\.' : '[^.]+'));
  return new RegExp(`^${pattern}($|\\.)`);
}

const keys = flattenMessages(en).map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
const references = [...new Set(listReferences())];

test('every key that the source names has a message', () => {
  const missingKeys = references.filter((reference) => {
    const pattern = toKeyPattern(reference);
    return !keys.some((key) => pattern.test(key));
  });

  expect(missingKeys).toEqual([]);
});

test('every message is used', () => {
  const patterns = references.map(toKeyPattern);

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('no two locale files define the same group, which would hide one of them', () => {
  const isStandardLocale = (fileName) => fileName.endsWith('.json') && fileName !== 'questOverlay.json';
  const groupNames = readFiles(path.join(__dirname, 'en'), isStandardLocale).flatMap((text) =>
    Object.keys(JSON.parse(text)),
  );

  expect(groupNames.sort()).toEqual(Object.keys(en).sort());
});
