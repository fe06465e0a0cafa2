import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import { compact } from 'es-toolkit';
import type { Transporter } from 'nodemailer';
import { SEND_TIMEOUT_MS } from '../engine/deliveries/channel-worker';
import type { Transaction } from '../engine/writes/transaction';
import type { Settings } from '../settings';
import { VERBATIM_KIND } from './message-composer';
import type { PersonalTransport } from './personal-channel';
import { MAX_SMTP_CONNECTIONS } from './personal-channel-rules';

export interface EmailPayload {
  to: string;
  subject: string;
  text: string;
}

/** Does nothing if the server has no `SMTP_URL`. */
export function enqueueEmail(
  tx: Transaction,
  { user, subject, text }: Omit<EmailPayload, 'to'> & { user: { id: string; email: string } },
): void {
  if (!tx.hasChannel('email')) return;
  const payload: EmailPayload = { to: user.email, subject, text };
  tx.enqueueDelivery({
    channel: 'email',
    urgency: 'normal',
    targetId: user.id,
    kind: VERBATIM_KIND,
    payload,
  });
}

export function createEmailTransport(
  smtpUrl: string,
  { MAIL_FROM, PUBLIC_URL }: Settings,
): PersonalTransport<EmailPayload> {
  const url = new URL(smtpUrl);
  // nodemailer takes no AbortSignal, so its own timeouts close the socket of an abandoned attempt.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(option, String(SEND_TIMEOUT_MS));
  // The worker starts no more attempts than there are connections, so the order and the retries stay its own.
  for (const [option, value] of Object.entries({
    pool: true,
    maxConnections: MAX_SMTP_CONNECTIONS,
    maxRequeues: 0,
  }))
    url.searchParams.set(option, String(value));
  const consoleUrl = PUBLIC_URL && new URL(`${CONSOLE_BASE_PATH}/`, PUBLIC_URL).href;
  const from = MAIL_FROM ?? `Workforce Safety <safety@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  let transport: Promise<Transporter> | undefined;
  return {
    name: 'email',
    buildPayload: (to, { title, text }) => ({
      to,
      subject: title,
      text: compact([text, consoleUrl]).join('\n\n'),
    }),
    async send({ to, subject, text }) {
      // Loaded on first use, so that a server without email does not hold it in memory.
      transport ??= import('nodemailer').then(({ createTransport }) => createTransport(url.href, { from }));
      await (await transport).sendMail({ to: { name: '', address: to }, subject, text });
    },
    close: async () => (await transport)?.close(),
  };
}
