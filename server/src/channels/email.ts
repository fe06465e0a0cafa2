import type { User } from '@safety/core/accounts/records';
import type { Urgency } from '@safety/core/alerts/push';
import { once } from 'es-toolkit';
import type { Channel } from '../engine/deliveries/channel';
import { SEND_TIMEOUT_MS } from '../engine/deliveries/channel-worker';
import type { Transaction } from '../engine/writes/transaction';
import type { Settings } from '../settings';

export interface EmailPayload {
  to: string;
  subject: string;
  text: string;
}

export interface Email extends Omit<EmailPayload, 'to'> {
  user: Pick<User, 'id' | 'email'>;
  urgency?: Urgency;
  emergencyIds?: string[];
}

/** Does nothing if the server has no `SMTP_URL`. */
export function enqueueEmail(
  tx: Transaction,
  { user, subject, text, urgency = 'normal', emergencyIds }: Email,
): void {
  if (!tx.hasChannel('email')) return;
  const payload: EmailPayload = { to: user.email, subject, text };
  tx.enqueueDelivery({ channel: 'email', urgency, targetId: user.id, emergencyIds, payload });
}

export function createEmailChannel(
  smtpUrl: string,
  { MAIL_FROM, PUBLIC_URL }: Settings,
): Channel<EmailPayload> {
  const url = new URL(smtpUrl);
  // nodemailer takes no AbortSignal, so its own timeouts close the socket of an abandoned attempt.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(option, String(SEND_TIMEOUT_MS));
  const from = MAIL_FROM ?? `Workforce Safety <safety@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  // Loaded on first use, so that a server without email does not hold it in memory.
  const getTransport = once(async () => (await import('nodemailer')).createTransport(url.href, { from }));
  return {
    name: 'email',
    async send({ payload: { to, subject, text } }) {
      const transport = await getTransport();
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
