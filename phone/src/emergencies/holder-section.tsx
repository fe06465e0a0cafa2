import { useUser } from '@safety/client/react/record-hooks';
import { getReviewTime, isHolder } from '@safety/core/emergencies/acknowledgement';
import { HOLD_PRESET_MINUTES } from '@safety/core/emergencies/commands';
import { formatTimeInBothZones } from '@safety/core/emergencies/local-time';
import type { Emergency, EmergencyDetails } from '@safety/core/emergencies/records';
import { MINUTE_MS } from '@safety/core/time';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { HandoverSheet } from './handover-sheet';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

/** The next review, and for its holder the ways to keep an emergency for long or pass it on. */
export function HolderSection({ emergency, now }: { emergency: EmergencyDetails; now: number }): ReactNode {
  const t = useTranslate();
  const formatter = useFormatter();
  const { id: userId } = useUser();
  const { acknowledgement, state, timeZone } = emergency;
  if (!acknowledgement || state === 'closed') return null;
  const time = formatTimeInBothZones(getReviewTime(acknowledgement), now, timeZone, { t, formatter });
  return (
    <Stack gap="sm">
      <Text variant="strong">{t(messages.nextReview, { time })}</Text>
      {isHolder(emergency, userId) && <HolderActions emergency={emergency} now={now} />}
    </Stack>
  );
}

function HolderActions({ emergency, now }: { emergency: Emergency; now: number }): ReactNode {
  const t = useTranslate();
  const { formatDuration, formatRecentTime } = useFormatter();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  const [openSheet, setOpenSheet] = useState<'hold' | 'handover' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function holdEmergency(minutes: number): void {
    closeSheet();
    void sendUpdate({ action: 'hold', minutes, causeCount: emergency.causes.length });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t(messages.hold)}
          variant="outline"
          isBusy={isUnsent('hold')}
          onPress={() => setOpenSheet('hold')}
        />
        {emergency.acknowledgement?.handover ? (
          <Button
            label={t(messages.withdrawHandover)}
            variant="outline"
            isBusy={isUnsent('withdraw_handover')}
            onPress={() => void sendUpdate({ action: 'withdraw_handover' })}
          />
        ) : (
          <Button
            label={t(messages.handOver)}
            variant="outline"
            isBusy={isUnsent('hand_over')}
            onPress={() => setOpenSheet('handover')}
          />
        )}
      </ButtonRow>
      <Sheet isOpen={openSheet === 'hold'} title={t(messages.hold)} onClose={closeSheet}>
        <Text color="secondary">{t(messages.holdHint)}</Text>
        <RowGroup>
          {HOLD_PRESET_MINUTES.map((minutes) => (
            <Row
              key={minutes}
              title={formatDuration(minutes * MINUTE_MS)}
              value={formatRecentTime(now + minutes * MINUTE_MS, now)}
              onPress={() => holdEmergency(minutes)}
            />
          ))}
        </RowGroup>
      </Sheet>
      {openSheet === 'handover' && <HandoverSheet emergencyId={emergency.id} onClose={closeSheet} />}
    </>
  );
}
