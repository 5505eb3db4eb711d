import { createTransport } from 'nodemailer';
import * as z from 'zod/mini';
import { CODE_LIFETIME_MIN } from '../../../src/domain/server/accountContract';
import { RefusalError } from '../defineCallable';

export type MailSettings = { smtpUrl: string; sender: string };

/** Shorter than the app's own timeout; nodemailer's defaults run to minutes. */
const SMTP_TIMEOUT_MS = 10_000;

const permanentRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().check(z.gte(550)),
});

export async function sendCodeMail(
  { smtpUrl, sender }: MailSettings,
  email: string,
  code: string,
): Promise<void> {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: sender,
      to: email,
      subject: `Your Fellmark code is ${code}`,
      text: [
        `Your Fellmark sign-in code is ${code}`,
        `Enter it in the app within ${CODE_LIFETIME_MIN} minutes. It works once.`,
        'If you did not ask for a code, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (error) {
    if (permanentRecipientErrorSchema.safeParse(error).success) throw new RefusalError('undeliverable-email');
    throw error;
  }
}
