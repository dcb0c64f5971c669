import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DOMAIN_FILES = 'domain/src/**/*.ts';
const SERVER_FILES = 'server/src/**/*.ts';
const APP_FILES = 'app/{index.ts,src/**/*.ts,src/**/*.tsx}';
const DEV_FILES = 'dev/**/*.{ts,tsx}';

function forbidWorkspaces(...workspaces) {
  return {
    regex: `^(@noticebook/|(@/)?(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message:
      'Dependencies point app → domain ← server, and release code never imports dev/ or test/.',
  };
}

function forbidLayers(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    message:
      'Dependencies point navigation → screens → hooks → services, and components import none of them.',
  };
}

const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on a phone, which has no Node modules.',
};

const REACT_IMPORTS = {
  regex:
    '^(react|react-dom|react-i18next|react-hook-form|styled-components|@react-navigation|@tanstack/react-query)(/|$)',
  message: 'Services do not depend on React.',
};

const ALERT_IMPORT = {
  regex: '^react-native$',
  importNames: ['Alert'],
  message: 'Alert.alert does nothing in a browser. Use useConfirm or Dialog.',
};

const TRANSLATION_HOOK_IMPORT = {
  regex: '^react-i18next$',
  importNames: ['useTranslation'],
  message: 'It is slow to mount. Import it from @/locales/useTranslation.',
};

const DOMAIN_PACKAGE_IMPORTS = {
  regex: '^(?!\\.|zod$|uuid$|papaparse$|lodash/)',
  message:
    'The domain is pure: it imports only zod, uuid, papaparse and lodash functions.',
};

const PACKAGE_ROOT_IMPORTS = {
  regex: '^(lodash|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'The package root bundles everything. Import by subpath.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  };
}

function restrictAppImports(files, ...patterns) {
  return {
    files: [files],
    rules: restrictImports(
      forbidWorkspaces('server', 'dev', 'test'),
      NODE_IMPORTS,
      ALERT_IMPORT,
      TRANSLATION_HOOK_IMPORT,
      PACKAGE_ROOT_IMPORTS,
      ...patterns,
    ),
  };
}

// A function named *Schema builds a zod schema, whose type is best inferred.
const RETURN_TYPE_SYNTAX = [
  ':matches(ExportNamedDeclaration, ExportDefaultDeclaration) > FunctionDeclaration:not([returnType]) > Identifier.id[name!=/Schema$/]',
  'ExportNamedDeclaration > VariableDeclaration > VariableDeclarator[init.type=/Function/]:not([init.returnType]) > Identifier.id:not([typeAnnotation])[name!=/Schema$/]',
  'ExportNamedDeclaration > ClassDeclaration MethodDefinition[kind=/method|get/][accessibility!="private"]:not([value.returnType]) > Identifier.key',
].map(selector => ({
  selector,
  message: 'An exported function needs an explicit return type.',
}));

const ENVIRONMENT_BRANCH_SYNTAX = [
  {
    selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
    message:
      'Release code has no development branch. Inject the difference from dev/.',
  },
];

// Jest and Chromium implement all of these, so no test would detect them.
const HERMES_SYNTAX = [
  'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|isWellFormed|toWellFormed)$/]',
  'MemberExpression[object.name="crypto"]',
  'MemberExpression[object.property.name="crypto"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Promise"][property.name="withResolvers"]',
  'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter)$/]',
  'MemberExpression[property.name="throwIfAborted"]',
  'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
  'CallExpression[callee.property.name="normalize"] > Literal[value=/^NFK/]',
].map(selector => ({
  selector,
  message: 'Hermes and React Native do not support this on every platform.',
}));

// Touches follow the React tree, so this includes taps in a dialog that a row renders.
const KEYBOARD_TAP_SYNTAX = {
  selector:
    'JSXOpeningElement:matches([name.name=/(ScrollView|FlashList)$/], [name.property.name="ScrollView"]):not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"])):not(:has(JSXSpreadAttribute))',
  message:
    'Set keyboardShouldPersistTaps. By default, a tap while the keyboard is open only dismisses it.',
};

const UNTRANSLATED_TEXT_SYNTAX = [
  'JSXText[value=/[A-Za-z]{2}/]',
  'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|message|hint|placeholder|description)$/] > Literal[value=/[A-Za-z]{2}/]',
].map(selector => ({
  selector,
  message: 'Text for users belongs in app/src/locales.',
}));

const IMPURE_SYNTAX = [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  ':matches(NewExpression, CallExpression)[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Math"][property.name="random"]',
  'ImportDeclaration[source.value="uuid"] > ImportSpecifier[imported.name=/^v[1467]$/]',
].map(selector => ({
  selector,
  message: 'The domain takes times and ids as input: no clock, no randomness.',
}));

function restrictSyntax(...restrictions) {
  return {
    'no-restricted-syntax': [
      'error',
      ...RETURN_TYPE_SYNTAX,
      ...restrictions.flat(),
    ],
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'app/{android,ios}/',
    'test-results/',
  ]),
  expoConfig,
  {
    // These rules parse every imported package to repeat what tsc and knip report.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [DOMAIN_FILES, SERVER_FILES, APP_FILES, DEV_FILES],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      ...restrictSyntax(),
    },
  },
  {
    files: [DOMAIN_FILES],
    rules: {
      ...restrictImports(
        forbidWorkspaces('app', 'server', 'dev', 'test'),
        DOMAIN_PACKAGE_IMPORTS,
      ),
      ...restrictSyntax(
        ENVIRONMENT_BRANCH_SYNTAX,
        HERMES_SYNTAX,
        IMPURE_SYNTAX,
      ),
    },
  },
  {
    files: [SERVER_FILES],
    rules: {
      ...restrictImports(forbidWorkspaces('app', 'dev', 'test')),
      ...restrictSyntax(ENVIRONMENT_BRANCH_SYNTAX),
    },
  },
  {
    files: [APP_FILES],
    rules: {
      'no-console': 'error',
      ...restrictSyntax(
        ENVIRONMENT_BRANCH_SYNTAX,
        HERMES_SYNTAX,
        KEYBOARD_TAP_SYNTAX,
        UNTRANSLATED_TEXT_SYNTAX,
      ),
    },
  },
  {
    // Only a browser runs these files.
    files: ['app/src/**/*.web.{ts,tsx}', 'app/src/**/browser/*.{ts,tsx}'],
    rules: restrictSyntax(ENVIRONMENT_BRANCH_SYNTAX, UNTRANSLATED_TEXT_SYNTAX),
  },
  restrictAppImports(APP_FILES),
  restrictAppImports(
    'app/src/screens/**/*.{ts,tsx}',
    {
      ...forbidLayers('navigation'),
      // A screen's props are typed by its route's parameters.
      allowTypeImports: true,
    },
    {
      ...forbidLayers('services'),
      message: 'A screen reaches a service through a hook.',
      allowTypeImports: true,
    },
  ),
  restrictAppImports(
    'app/src/hooks/**/*.{ts,tsx}',
    forbidLayers('navigation', 'screens'),
  ),
  restrictAppImports(
    'app/src/services/**/*.{ts,tsx}',
    forbidLayers('navigation', 'screens', 'hooks', 'components', 'themes'),
    REACT_IMPORTS,
  ),
  restrictAppImports(
    'app/src/{components,themes,locales}/**/*.{ts,tsx}',
    forbidLayers('navigation', 'screens', 'hooks', 'services'),
  ),
  {
    // Metro inlines environment variables only in the code that it bundles.
    ignores: [APP_FILES],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['test/**/*.{ts,tsx,mts}'],
    rules: {
      // A jest.mock factory is hoisted above the imports, so it must use require.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright reads a fixture's dependencies from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|fixme|todo)$/]',
          message: 'Every committed test runs.',
        },
      ],
    },
  },
);
