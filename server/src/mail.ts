import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Config } from './config';

/** Sends plain text, so that what people typed stays text. Never throws. */
export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<'sent' | 'failed' | 'off'>;

const TIMEOUT_MS = 8000;

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Config, log: FastifyBaseLogger): Mailer {
  if (!smtpUrl) return () => Promise.resolve('off');
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = mailFrom ?? `backoffice@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;
  return async (mail) => {
    try {
      await transport.sendMail({ ...mail, from });
      return 'sent';
    } catch (error) {
      // The message may quote the recipient.
      log.warn({ code: (error as NodeJS.ErrnoException).code }, 'A mail could not be sent');
      return 'failed';
    }
  };
}
