import { countUnsentWrites } from '@safety/client/outbox/outbox-entry';
import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { expect, test } from 'vitest';

test('a queued PIN entry is not counted among the unsent writes', () => {
  const entries = [pinCommands.enterPin, sosCommands.raiseSos].map(({ name }) => ({
    command: name,
    state: 'pending',
  }));
  expect(countUnsentWrites(entries)).toBe(1);
});
