import type { Reader } from '@safety/core/privacy/records';
import type { Engine } from '@safety/server/engine/engine';

const isStandIn = ({ type }: Reader): boolean => type === 'smsGateway' || type === 'voiceService';

/** The stand-ins take new ports at each start, so the server announces them to every phone as new readers. */
export async function removeStandInNotices({ database, writer }: Engine): Promise<void> {
  const orgs = await database.runInSystemScope(({ db }) =>
    db.selectFrom('accessNotices').select('orgId').distinct().execute(),
  );
  for (const { orgId } of orgs) {
    await writer.runTask(orgId, 'routine', {
      async run(tx) {
        for (const notice of await tx.find('accessNotice')) {
          if (notice.readers.every(isStandIn)) tx.remove('accessNotice', notice);
        }
      },
    });
  }
}
