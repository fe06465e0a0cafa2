import { matchSourceRows } from '../emergencies/source-visibility';
import type { DataRules } from '../engine/feature';
import { buildOwnerCondition, defineErasureStep, downloadOwnRecords } from '../engine/personal-data';

export const sosDataRules: DataRules = {
  visibility: { sos: matchSourceRows },
  personalData: {
    erasureSteps: [
      defineErasureStep({
        type: 'sos',
        buildCondition: buildOwnerCondition,
        erase(tx, records) {
          for (const sos of records)
            tx.update('sos', { ...sos, lat: null, lng: null, accuracyM: null, locatedAt: null });
        },
      }),
    ],
    downloads: { sos: downloadOwnRecords('sos') },
  },
  userRemoval: null,
  teamDeletion: null,
};
