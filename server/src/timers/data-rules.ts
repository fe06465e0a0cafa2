import { Problem } from '@safety/core/problem';
import { matchSourceRows } from '../emergencies/source-visibility';
import type { DataRules } from '../engine/feature';
import {
  buildOwnerCondition,
  defineErasureStep,
  downloadOwnRecords,
  ERASED_TEXT,
} from '../engine/personal-data';
import { findOpenTimer } from './commands';

export const timerDataRules: DataRules = {
  visibility: { safetyTimer: matchSourceRows },
  personalData: {
    erasureSteps: [
      defineErasureStep({
        type: 'safetyTimer',
        buildCondition: buildOwnerCondition,
        erase(tx, timers) {
          for (const timer of timers)
            tx.update('safetyTimer', { ...timer, task: ERASED_TEXT, shortening: null });
        },
      }),
    ],
    downloads: { safetyTimers: downloadOwnRecords('safetyTimer') },
  },
  userRemoval: {
    // Removal takes away the teams that would route its alarm.
    async assertAllowed(tx, { id, displayName }) {
      if ((await findOpenTimer(tx, id))?.state === 'running')
        throw new Problem('conflict', `${displayName} has a safety timer running. Wait until it has ended.`);
    },
  },
  teamDeletion: null,
};
