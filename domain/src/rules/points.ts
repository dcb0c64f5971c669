const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Parses a number typed with a decimal point or comma. Returns null for blank text and NaN for anything else. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  // "1,000" and "1.000" mean 1 in some locales and 1000 in others.
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d\d0$/.test(trimmedText);
  if (isAmbiguous || !DECIMAL_PATTERN.test(trimmedText)) return NaN;
  return Number(trimmedText.replace(',', '.'));
}

/** Rounds to two decimal places, which removes floating-point error from sums. */
export function roundPoints(points: number): number {
  return Math.round(points * 100) / 100;
}
