import * as en from './en';

/** `en` is British English. These are its differences in the United States. */
export const americanEnglish: typeof en = {
  ...en,
  capture: {
    ...en.capture,
    torchOn: 'Turn flashlight on',
    torchOff: 'Turn flashlight off',
  },
  changes: { ...en.changes, fields: { ...en.changes.fields, colour: 'Color' } },
  classes: {
    ...en.classes,
    colour: 'Color',
    namePlaceholder: 'For example, 4th Grade Math',
  },
  common: {
    ...en.common,
    colors: { ...en.common.colors, none: 'No color' },
    listOfMany: '{{others}}, {{and}} {{last}}',
  },
};
