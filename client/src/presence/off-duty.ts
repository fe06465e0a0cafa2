import { accountCommands } from '@safety/core/accounts/commands';
import type { OutboxEntry } from '../outbox/outbox-entry';

/** The value to which a write sets `offDuty`, or undefined if it leaves it alone. */
export function getOffDutyChange({ command, body }: OutboxEntry): boolean | undefined {
  const { updateMe } = accountCommands;
  return command === updateMe.name ? updateMe.body.parse(body).offDuty : undefined;
}
