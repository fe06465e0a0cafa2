import { useJourneyRights } from '@safety/client/journeys/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { awaitsApproval } from '@safety/core/journeys/access';
import { getLastReportAt, getNextWaypoint, isOnLastLeg } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import {
  createCheckIn,
  createDelay,
  createDeparture,
  DELAY_CHOICES_MINUTES,
} from '@safety/core/journeys/reports';
import type { JourneyUpdate } from '@safety/core/journeys/transitions';
import { addToTimestamp, MINUTE_MS } from '@safety/core/time';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useDoubleTapGuard } from '../timers/use-double-tap-guard';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useWordingContext } from './hooks';
import { messages, WRITE_NAMES } from './messages';
import { RepeatButtons } from './repeat-buttons';
import { useJourneyUpdates } from './use-journey-updates';

interface ActionProps {
  journey: Journey;
  sendUpdate: (update: JourneyUpdate) => Promise<boolean>;
}

export function JourneyActions({ journey }: { journey: Journey }): ReactNode {
  const t = useTranslate();
  const { canApprove } = useJourneyRights(journey);
  const { sendUpdate, prompts } = useJourneyUpdates(journey);
  if (journey.endedAt) return <RepeatButtons journey={journey} />;
  const Actions = journey.state === 'planned' ? PlanActions : RoadActions;
  return (
    <>
      {canApprove && awaitsApproval(journey) && (
        <Button
          label={t(messages.approve)}
          onPress={() => void sendUpdate({ action: 'approve', revision: journey.revision })}
        />
      )}
      <Actions journey={journey} sendUpdate={sendUpdate} />
      {prompts}
    </>
  );
}

function EndButton({ journey, sendUpdate }: ActionProps): ReactNode {
  const t = useTranslate();
  async function endJourney(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(messages.endTitle),
      message: t(messages.endHint),
      confirmLabel: t(WRITE_NAMES.cancel),
      cancelLabel: t(messages.keep),
    });
    if (isConfirmed) await sendUpdate({ action: 'cancel' });
  }
  const label = t(journey.departedAt ? messages.end : WRITE_NAMES.cancel);
  return <Button label={label} variant="outline" tone="neutral" onPress={() => void endJourney()} />;
}

function PlanActions({ journey, sendUpdate }: ActionProps): ReactNode {
  const { t, formatter, now } = useWordingContext();
  const session = useSession();
  const openRoute = useOpenRoute();
  const { isTraveller } = useJourneyRights(journey);
  const { minutes } = createDeparture(journey, now);
  return (
    <>
      {minutes !== undefined && (
        <Text variant="small" color="secondary">
          {t(messages.lateDeparture, { duration: formatter.formatDuration(minutes * MINUTE_MS) })}
        </Text>
      )}
      <Button
        label={t(messages.depart)}
        variant={isTraveller ? 'solid' : 'outline'}
        onPress={() => void sendUpdate(createDeparture(journey, session.getServerTime()))}
      />
      <ButtonRow>
        <Button
          label={t(messages.editPlan)}
          variant="outline"
          onPress={() =>
            openRoute({ screen: 'PlanJourney', params: { source: { id: journey.id, mode: 'edit' } } })
          }
        />
        <EndButton journey={journey} sendUpdate={sendUpdate} />
      </ButtonRow>
    </>
  );
}

function RoadActions({ journey, sendUpdate }: ActionProps): ReactNode {
  const t = useTranslate();
  const { isTraveller } = useJourneyRights(journey);
  const [isDelaying, setIsDelaying] = useState(false);
  // The button for the next waypoint appears under the finger that has just departed or checked in.
  const runOnce = useDoubleTapGuard(getLastReportAt(journey));
  const label = t(isOnLastLeg(journey) ? messages.arrive : messages.checkIn, {
    name: getNextWaypoint(journey).name,
  });

  async function checkIn(): Promise<void> {
    const update = createCheckIn(journey);
    const isConfirmed =
      isTraveller ||
      (await requestConfirmation({
        title: t(messages.relayTitle),
        message: t(messages.relayHint),
        confirmLabel: label,
        tone: 'accent',
      }));
    if (isConfirmed) await sendUpdate(update);
  }

  return (
    <>
      <Button label={label} icon={MapPinCheck} onPress={() => runOnce(checkIn)} />
      <ButtonRow>
        <Button label={t(messages.delay)} variant="outline" onPress={() => setIsDelaying(true)} />
        <EndButton journey={journey} sendUpdate={sendUpdate} />
      </ButtonRow>
      {isDelaying && <DelaySheet journey={journey} onClose={() => setIsDelaying(false)} />}
    </>
  );
}

/** Holds its own PIN prompt, because iOS presents a second modal only from inside the first. */
function DelaySheet({ journey: current, onClose }: { journey: Journey; onClose: () => void }): ReactNode {
  const { t, formatter, now } = useWordingContext();
  // As it was when the sheet opened, so that a double tap reports one delay.
  const [journey] = useState(current);
  const { sendUpdate, prompts } = useJourneyUpdates(journey);
  const { isTraveller } = useJourneyRights(journey);
  const { name, dueAt } = getNextWaypoint(journey);

  async function reportDelay(update: JourneyUpdate): Promise<void> {
    if (await sendUpdate(update)) onClose();
  }

  return (
    <Sheet isOpen title={t(messages.delayTitle)} onClose={onClose}>
      {!isTraveller && <Text>{t(messages.relayHint)}</Text>}
      <RowGroup>
        {DELAY_CHOICES_MINUTES.map((minutes) => {
          const update = createDelay(journey, minutes, now);
          const time = formatter.formatRecentTime(addToTimestamp(dueAt, update.minutes * MINUTE_MS), now);
          return (
            <Row
              key={minutes}
              title={formatter.formatDuration(minutes * MINUTE_MS)}
              subtitle={t(messages.delayChoice, { name, time })}
              onPress={() => void reportDelay(update)}
            />
          );
        })}
      </RowGroup>
      {prompts}
    </Sheet>
  );
}
