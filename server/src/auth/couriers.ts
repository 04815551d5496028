import type { Writable } from 'node:stream';
import type { CodeDelivery } from '@meeting/core';
import { ApiError } from '../http/errors';
import type { Log } from '../log';
import type { Settings } from '../settings';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

interface Letter {
  email: string;
  language: Language;
  code: string;
  link: string;
  minutes: number;
}

/** Gets a sign-in code to the address's owner, and answers where they should look. */
export type Courier = (letter: Letter) => Promise<CodeDelivery>;

const WORDING: Record<Language, (letter: Letter) => { subject: string; paragraphs: string[] }> = {
  en: ({ code, link, minutes }) => ({
    subject: `${code} is your Shared Meeting Workspace code`,
    paragraphs: [
      `Your sign-in code is ${code}`,
      `Or open this link:\n${link}`,
      `Either works once, for ${minutes} minutes. If you didn't ask to sign in, ignore this mail.`,
    ],
  }),
  zh: ({ code, link, minutes }) => ({
    subject: `${code} 是你的 Shared Meeting Workspace 登录验证码`,
    paragraphs: [
      `你的登录验证码是 ${code}`,
      `也可以打开此链接登录：\n${link}`,
      `验证码和链接 ${minutes} 分钟内有效，只能使用一次。如果不是你本人操作，请忽略此邮件。`,
    ],
  }),
};

/** Left alone, nodemailer waits minutes for a mail server that hangs. */
const TIMEOUT_MS = 8000;

export async function courierFor(
  { mail }: Settings,
  terminal: Writable,
  log: Log,
): Promise<Courier> {
  if (!mail) {
    return async ({ email, code, link }) => {
      terminal.write(`Sign-in code for ${email}: ${code}\n${link}\n`);
      return 'console';
    };
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: mail.smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (letter) => {
    const { subject, paragraphs } = WORDING[letter.language](letter);
    const to = { name: '', address: letter.email };
    try {
      await transport.sendMail({ from: mail.from, to, subject, text: paragraphs.join('\n\n') });
      return 'email';
    } catch (error) {
      // A mail server's own words may quote the address or the subject, so only codes are logged.
      const { code, command, responseCode } = error as Record<string, unknown>;
      log.error({ code, command, responseCode }, 'The mail server at SMTP_URL took no mail');
      throw code === 'EENVELOPE' && command === 'RCPT TO' && Number(responseCode) >= 500
        ? new ApiError('invalid_request', 'The mail server refused this address. Check it.')
        : new ApiError('unavailable', "The mail couldn't be sent. Try again shortly.");
    }
  };
}
