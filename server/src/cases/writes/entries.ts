import { caseCommands } from '@safety/core/cases/commands';
import { PHOTO_SIZES } from '@safety/core/incidents/photos';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../../engine/writes/handlers';
import { processPhoto } from '../../incidents/photos/process-photo';
import { isMember, isReporter, requireCaseForQueuedWrite, type AccessRule } from '../access';
import { appendEntryOnce } from './log';

const canExchangeMessages: AccessRule = (record, userId) =>
  isMember(record, userId) || isReporter(record, userId);

export const addEntry = handleCommand(caseCommands.addEntry, {
  async run(tx, call) {
    const { viewer, params, body } = call;
    const defaultType = (await tx.get('case', params.id))?.reporterId === viewer.userId ? 'message' : 'note';
    const requestedType = body.type ?? defaultType;
    const isMessage = requestedType === 'message';
    const record = await requireCaseForQueuedWrite(tx, call, isMessage ? canExchangeMessages : isMember);
    if (isMessage && !record.reporterId)
      throw new Problem('conflict', 'This case has no reporter. Add a note instead.');
    // The words of a handler who has been removed since are kept, but no longer reach the reporter.
    const type = canExchangeMessages(record, viewer.userId) ? requestedType : 'note';
    await appendEntryOnce(tx, call, { id: params.entryId, event: { type, text: body.text } });
  },
});

export const addPhoto = handleCommand(caseCommands.addPhoto, {
  prepare: ({ upload }) => processPhoto(upload),
  async run(tx, call) {
    const entryId = call.params.photoId;
    await requireCaseForQueuedWrite(tx, call);
    if (!(await appendEntryOnce(tx, call, { id: entryId, event: { type: 'photo' } }))) return;
    const rows = PHOTO_SIZES.map((size) => ({ orgId: tx.orgId, entryId, size, bytes: call.prepared[size] }));
    await tx.writeSql(({ db }) => db.insertInto('casePhotos').values(rows).execute());
  },
});
