import escape from 'lodash/escape.js';

/** HTML source that is inserted without escaping. Never construct one from a user's text. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

export type MarkupValue =
  Markup | string | number | false | null | undefined | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value === false ? '' : escape(String(value ?? ''));
}

/** A template tag that escapes every value but `Markup`, and omits `false`, `null` and `undefined`. */
export function markup(
  literals: TemplateStringsArray,
  ...values: MarkupValue[]
): Markup {
  return new Markup(
    literals
      .map((literal, index) => literal + serializeValue(values[index]))
      .join(''),
  );
}
