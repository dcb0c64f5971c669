/** Renders nothing: a phone draws its own focus indicator. */
export function GlobalStyles(): null {
  return null;
}
