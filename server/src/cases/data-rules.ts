import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { matchMember, matchOwner } from './access';
import { readOwnActions } from './reads/own-actions';
import { listOwnReports } from './reads/own-reports';
import { appendDeparture } from './writes/log';

export const caseDataRules: DataRules = {
  visibility: {
    reportHandler: () => sql`true`,
    // Wider than the record's audience, which is empty because a case is never synced.
    case: ({ userId }) => matchMember(userId),
  },
  personalData: {
    // Names are read from accounts, so they follow an erasure. Text stays, or an admin could destroy a report about them.
    erasureSteps: [],
    // What others wrote about the person is left out: it would tell them of a report about them.
    downloads: { confidentialReports: listOwnReports, caseActions: readOwnActions },
  },
  userRemoval: {
    // It never refuses for a last member, which would tell the admin that the case exists.
    async apply(tx, { id: userId }) {
      const records = await tx.find('case', (query) =>
        query.where((eb) => eb.or([matchMember(userId), matchOwner(userId)])),
      );
      for (const { id } of records) await appendDeparture(tx, id, userId);
    },
  },
  teamDeletion: null,
};
