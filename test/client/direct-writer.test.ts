import { UnreachableError } from '@safety/client/api';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import { expect, test } from 'vitest';
import { startSosScenario } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';

async function startLossyConsole() {
  const context = await startSosScenario();
  const phone = await startHeadlessPhone(context.scenario, context.responder);
  const addNote = () =>
    phone.session.executeCommand(emergencyCommands.updateEmergency, {
      params: { id: context.alert.emergencyId },
      body: { action: 'note', note: 'On the way' },
    });
  const countNotes = async () =>
    (await context.responder.get(context.emergencyPath)).timeline.filter(({ note }) => note).length;
  return { phone, addNote, countNotes };
}

test('a retry after a lost reply counts once', async () => {
  const { phone, addNote, countNotes } = await startLossyConsole();
  const { interceptRequest } = phone;
  phone.interceptRequest = (request, forward) =>
    forward(request).then(() => Promise.reject(new Error('Lost')));
  await expect(addNote()).rejects.toThrow(UnreachableError);
  phone.interceptRequest = interceptRequest;
  await addNote();
  expect(await countNotes()).toBe(1);
});

test('repeating a write that was answered is a new write', async () => {
  const { addNote, countNotes } = await startLossyConsole();
  await addNote();
  await addNote();
  expect(await countNotes()).toBe(2);
});
