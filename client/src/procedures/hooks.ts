import type { Emergency } from '@safety/core/emergencies/records';
import { buildChecklist } from '@safety/core/procedures/checklist';
import { procedureEndpoints, type Briefing } from '@safety/core/procedures/endpoints';
import { isSubset } from 'es-toolkit';
import { EMERGENCY_POLL_INTERVAL_MS, useIsUnderDuress } from '../emergencies/hooks';
import { useRecords } from '../react/record-hooks';
import { usePolledRead } from '../react/use-polled-read';

export interface CurrentBriefing extends Briefing {
  /** The server has not answered for the emergency as it now is, so `steps` is the built-in checklist. */
  isBuiltIn: boolean;
}

/** An answer from before a duress warning is not used, since its steps and numbers may lead to that person. */
export function useBriefing(emergency: Emergency): CurrentBriefing {
  const { id, state } = emergency;
  const kind = useIsUnderDuress(emergency) ? 'duress' : emergency.kind;
  const warnedIds = useRecords('duressWarning').map((warning) => warning.id);
  const fetched = usePolledRead({
    key: [procedureEndpoints.getBriefing.path, id, kind, warnedIds],
    intervalMs: EMERGENCY_POLL_INTERVAL_MS,
    isPolling: state !== 'closed',
    read: async (api, signal) =>
      state === 'closed'
        ? null
        : {
            kind,
            warnedIds,
            briefing: await api.callEndpoint(procedureEndpoints.getBriefing, { params: { id }, signal }),
          },
  });
  return fetched?.kind === kind && isSubset(fetched.warnedIds, warnedIds)
    ? { ...fetched.briefing, isBuiltIn: false }
    : { teamNames: [], colleagues: [], steps: buildChecklist([], kind, []), isBuiltIn: true };
}
