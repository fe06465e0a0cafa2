import { randomUUID } from 'node:crypto';
import { addAction, nameHandlers, openCase, sendConfidentialReport } from '../../cases/support';
import { createJpeg } from '../../incidents/fixtures';
import { MEMBERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['reportHandler', 'otherManager', MEMBERS],
  ['caseSignal', 'worker', ['worker']],
  ['case', 'crisisCase', []],
  ['case', 'confidentialCase', []],
  ['caseEntry', 'casePhoto', []],
];

export async function createRecords(fixture) {
  const { scenario, worker, teammate, manager, responder, otherManager } = fixture;
  await nameHandlers(fixture, otherManager);
  const confidentialCase = await sendConfidentialReport(worker, [otherManager], [], 'Fuel is going missing');
  const crisisCase = await openCase(manager);
  await manager.put(`${crisisCase.path}/members/${responder.id}`, {});
  const casePhoto = { id: randomUUID() };
  await manager.put(`${crisisCase.path}/photos/${casePhoto.id}`, await createJpeg());
  const caseAction = { id: await addAction(fixture, manager, crisisCase.path, teammate) };
  await scenario.expectAlerts(
    [otherManager, 'confidential_report'],
    [responder, 'case_update'],
    [teammate, 'case_action'],
  );
  return { confidentialCase, crisisCase, casePhoto, caseAction };
}
