import {
  SIGN_IN_LINK_MINUTES,
  type MailLanguage,
  type Teacher,
} from '@noticebook/domain';
import escape from 'lodash/escape.js';
import type { MailMessage } from './mailer';

const english = {
  subject: 'Sign in to Noticebook',
  formatGreeting: (name: string) => `Hello ${name},`,
  linkIntroduction: 'Open this link to sign in:',
  button: 'Sign in',
  codeIntroduction: 'Or type this code in Noticebook:',
  validity: `The link or the code works once, for ${SIGN_IN_LINK_MINUTES} minutes. Do not share them with anyone. Once signed in, you can choose a password in Settings.`,
  footer: 'If you were not expecting this e-mail, you can ignore it.',
  server: 'Your school’s server:',
};

const translations: Record<MailLanguage, typeof english> = {
  en: english,
  es: {
    subject: 'Inicia sesión en Noticebook',
    formatGreeting: name => `Hola, ${name}:`,
    linkIntroduction: 'Abre este enlace para iniciar sesión:',
    button: 'Iniciar sesión',
    codeIntroduction: 'O escribe este código en Noticebook:',
    validity: `El enlace o el código sirve una sola vez, durante ${SIGN_IN_LINK_MINUTES} minutos. No los compartas con nadie. Después podrás elegir una contraseña en Ajustes.`,
    footer: 'Si no esperabas este correo, puedes ignorarlo.',
    server: 'El servidor de tu centro:',
  },
};

interface SignInMessageContent {
  teacher: Teacher;
  language: MailLanguage;
  url: string;
  code: string;
}

function renderText({
  teacher,
  language,
  url,
  code,
}: SignInMessageContent): string {
  const texts = translations[language];
  return [
    texts.formatGreeting(teacher.displayName),
    `${texts.linkIntroduction}\n${url}`,
    `${texts.codeIntroduction}\n${code}`,
    texts.validity,
    `${texts.server} ${new URL(url).host}\n${texts.footer}`,
  ].join('\n\n');
}

/** Mail clients need a layout table and inline styles. The mail loads nothing remote. */
function renderHtml({
  teacher,
  language,
  url,
  code,
}: SignInMessageContent): string {
  const texts = translations[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${texts.subject}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#FFF9EE">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font:16px/1.5 'Segoe UI',Helvetica,Arial,sans-serif;color:#2B3A4B">
    <tr><td style="padding:24px;background:#FFFFFF;border:1px solid #E3E8EF;border-radius:16px">
      <h1 style="margin:0;font-size:24px;line-height:1.25;color:#09101D">${texts.subject}</h1>
      <p>${escape(texts.formatGreeting(teacher.displayName))}</p>
      <p>${texts.linkIntroduction}</p>
      <a href="${escape(url)}" style="display:block;padding:14px 24px;border-radius:26px;background:#0B5FFF;color:#FFFFFF;font-weight:bold;text-align:center;text-decoration:none">${texts.button}</a>
      <p style="margin-top:24px">${texts.codeIntroduction}</p>
      <p style="padding:12px;border-radius:16px;background:#F4F6F9;color:#09101D;font:bold 28px/1.25 Menlo,Consolas,monospace;letter-spacing:4px;text-align:center">${code}</p>
      <p style="margin-bottom:0;font-size:14px">${texts.validity}</p>
    </td></tr>
    <tr><td style="padding:16px 24px;font-size:14px;color:#5A6B80">
      ${texts.server} ${escape(new URL(url).host)}<br>${texts.footer}
    </td></tr>
  </table>
</body>
</html>`;
}

/** The subject omits the code, because lock screens and mail logs show subjects. */
export function buildSignInMessage(content: SignInMessageContent): MailMessage {
  return {
    to: content.teacher.email,
    subject: translations[content.language].subject,
    text: renderText(content),
    html: renderHtml(content),
  };
}
