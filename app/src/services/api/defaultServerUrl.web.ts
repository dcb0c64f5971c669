/** The browser app uses the server that served it. */
export function getDefaultServerUrl(): string {
  return window.location.origin;
}
