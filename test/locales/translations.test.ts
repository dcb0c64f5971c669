import { expect, test } from 'vitest';
import * as en from '@/locales/en';
import * as es from '@/locales/es';

/** Returns a `key: {{placeholder}}` line for each placeholder in `texts`. */
function listPlaceholders(texts, key = '') {
  return typeof texts === 'string'
    ? (texts.match(/{{.*?}}/g) ?? []).map(match => `${key}: ${match}`)
    : Object.entries(texts).flatMap(([name, value]) =>
        listPlaceholders(value, `${key}.${name}`),
      );
}

test('Spanish has the placeholders of English', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

test('every count is formatted as a number', () => {
  expect(
    listPlaceholders(en).filter(line => line.endsWith('{{count}}')),
  ).toEqual([]);
});
