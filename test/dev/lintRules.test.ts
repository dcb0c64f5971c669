import { ESLint } from 'eslint';
import typescriptEslint from 'typescript-eslint';
import { expect, test } from 'vitest';

// The linted files do not exist, so they belong to no TypeScript project.
const eslint = new ESLint({
  overrideConfig: typescriptEslint.configs.disableTypeChecked,
});

async function listViolatedRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return [...new Set(messages.map(message => message.ruleId))];
}

test.each([
  ['domain/src/a.ts', 'react'],
  ['domain/src/a.ts', 'node:crypto'],
  ['domain/src/a.ts', '../../server/src/settings'],
  ['server/src/a.ts', '../../dev/testLogins'],
  ['server/src/a.ts', '../../app/src/createApp'],
  ['app/index.ts', '../dev/testLogins'],
  ['app/src/screens/A/a.ts', '../../../../test/support/server'],
  ['app/src/hooks/a.ts', '@noticebook/server'],
  ['app/src/screens/A/a.ts', '@/navigation/linking'],
  ['app/src/hooks/a.ts', '@/screens/A'],
  ['app/src/services/sync/a.ts', '../../hooks/classes'],
  ['app/src/services/a.ts', 'react'],
  ['app/src/services/a.ts', 'fs'],
  ['app/src/components/ui/a.ts', '@/hooks/classes'],
  ['app/src/components/ui/a.ts', '@/services/types'],
])('%s may not import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, `import '${specifier}';`)).toEqual([
    '@typescript-eslint/no-restricted-imports',
  ]);
});

test('the app may not import Alert', async () => {
  const code = "import { Alert } from 'react-native'; Alert.alert('Saved');";
  expect(await listViolatedRules('app/src/hooks/a.ts', code)).toEqual([
    '@typescript-eslint/no-restricted-imports',
  ]);
});

test.each([
  ['domain/src/a.ts', 'Date.now();'],
  ['domain/src/a.ts', 'new Date();'],
  ['domain/src/a.ts', 'Math.random();'],
  ['domain/src/a.ts', "'é'.normalize('NFKD');"],
  ['app/src/hooks/a.ts', '[2, 1].toSorted();'],
  ['app/src/screens/A/a.tsx', '<p>Saved</p>;'],
  ['app/src/screens/A/a.tsx', '<p aria-label="Saved" />;'],
  ['app/src/hooks/a.ts', 'crypto.randomUUID();'],
  ['app/src/hooks/a.ts', 'export const isDevelopment = __DEV__;'],
  ['server/src/a.ts', 'export const mode = process.env.NODE_ENV;'],
  ['server/src/a.ts', 'export function getCount() { return 1; }'],
  ['server/src/a.ts', 'export const getCount = () => 1;'],
  ['server/src/a.ts', 'export class Counter { getCount() { return 1; } }'],
])('%s may not contain %s', async (filePath, code) => {
  expect(await listViolatedRules(filePath, code)).toEqual([
    'no-restricted-syntax',
  ]);
});

test.each([
  ['app/src/navigation/a.ts', "import '@/screens/A';"],
  [
    'app/src/screens/A/a.ts',
    "export type { Routes } from '@/navigation/routes';",
  ],
  ['app/src/services/a.web.ts', 'crypto.randomUUID();'],
  ['domain/src/a.ts', "new Date('2027-01-01');"],
  ['domain/src/a.ts', 'export function createNameSchema() { return {}; }'],
  ['server/src/a.ts', '[2, 1].toSorted();'],
  ['test/support/a.ts', 'export function getCount() { return 1; }'],
])('%s may contain %s', async (filePath, code) => {
  expect(await listViolatedRules(filePath, code)).toEqual([]);
});
