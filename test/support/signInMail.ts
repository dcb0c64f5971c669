/** The link, its token and the code in the text of a sign-in mail. */
export function parseSignInMail({ text }) {
  const [url, token] = text.match(/^http\S+#token=(\S+)$/m);
  const [code] = text.match(/^\d+$/m);
  return { url, token, code };
}

/** Requests a sign-in mail from a server of `startServerWithMail`, and waits for it. */
export async function requestSignInMail(server, email, language?) {
  await server.api.post('/auth/magic-link', { email, language });
  const message = await server.mail.waitForMessage(email);
  return { ...message, ...parseSignInMail(message) };
}

/** A well-formed code that differs from `code` in every digit. */
export function getWrongCode(code) {
  return code.replace(/\d/g, digit => (Number(digit) + 1) % 10);
}
