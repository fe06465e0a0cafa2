import type { ReactNode } from 'react';
import { RefusedWrites } from '../outbox/refused-writes';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { describeEmergencyWrite } from './describe-write';
import { useEmergencyUpdates } from './hooks';
import { messages, UPDATE_NAMES } from './messages';

/** The user's writes to an emergency that have not taken effect. The checklist shows its own ticks. */
export function UnsentUpdates({ emergencyId }: { emergencyId: string }): ReactNode {
  const t = useTranslate();
  const { unsentUpdates } = useEmergencyUpdates(emergencyId);
  return (
    <>
      {unsentUpdates
        .filter(({ action }) => action !== 'tick')
        .map((update, index) => (
          <Banner
            key={index}
            tone="caution"
            title={t(messages.unsentWrite, { name: t(UPDATE_NAMES[update.action]) })}
            message={update.action === 'note' ? update.note : t(messages.unsentWriteHint)}
          />
        ))}
      <RefusedWrites recordType="emergency" recordId={emergencyId} describeWrite={describeEmergencyWrite} />
    </>
  );
}
