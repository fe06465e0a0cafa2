import { useIsFocused } from '@react-navigation/native';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints, type Cover, type CoverStep } from '@safety/core/emergencies/endpoints';
import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import { formatNames } from '@safety/core/emergencies/wording';
import type { Translate } from '@safety/core/i18n';
import { journeyEndpoints } from '@safety/core/journeys/endpoints';
import { addToTimestamp, MINUTE_MS } from '@safety/core/time';
import { GRACE_PERIOD_MS } from '@safety/core/timers/schedule';
import type { ReactNode } from 'react';
import { useIsForeground } from '../shell/hooks';
import { Annunciator } from '../ui/annunciator';
import { Banner } from '../ui/banner';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { LoadingState } from '../ui/states';
import { messages } from './own-alarm-messages';

const MAX_NAMES_PER_STEP = 3;

/** Whether a missed check-in of the user follows a team's own policy, which may name a rota. */
export function useHasOwnTimerPolicy(): boolean {
  const { teamIds } = useUser();
  return useRecords('team').some(({ id, policyIds }) => policyIds.timer && teamIds.includes(id));
}

/**
 * Names whoever is on duty at `alertAt`, since a hand-off may come first. Once `isUnavailable`, `steps` is
 * an earlier answer, whose reachability must not be shown.
 */
function useCover(
  kind: keyof Cover,
  alertAt?: string | null,
  journeyId?: string,
): { steps: CoverStep[] | undefined; isUnavailable: boolean } {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const getOptions = (isNeeded: boolean): { enabled: boolean; refetchInterval: number } => ({
    enabled: isNeeded && isFocused && isForeground,
    refetchInterval: MINUTE_MS,
  });
  const query = useHasOwnTimerPolicy() && alertAt ? { at: alertAt } : {};
  const own = useEndpoint(emergencyEndpoints.getOwnCover, { query }, getOptions(!journeyId));
  const journey = useEndpoint(
    journeyEndpoints.getCover,
    { params: { id: journeyId ?? '' }, query: alertAt ? { at: alertAt } : {} },
    getOptions(Boolean(journeyId)),
  );
  return journeyId
    ? { steps: journey.data?.items, isUnavailable: isOffline || journey.isError }
    : { steps: own.data?.[kind], isUnavailable: isOffline || own.isError };
}

function formatStepNames({ people, personCount }: CoverStep, t: Translate): string {
  const names = people.slice(0, MAX_NAMES_PER_STEP).map(({ name }) => name);
  return formatNames(names, t, personCount);
}

interface CoverWarningProps {
  kind: keyof Cover;
  alertAt?: string | null;
  journeyId?: string;
}

/** Renders nothing unless the first people on the ladder cannot be reached. */
export function CoverWarning({ kind, alertAt, journeyId }: CoverWarningProps): ReactNode {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const { steps, isUnavailable } = useCover(kind, alertAt, journeyId);
  if (!steps || isUnavailable) return null;
  const [firstStep] = steps;
  const reachableStep = steps.find(({ reachableCount }) => reachableCount > 0);
  if (!firstStep || !reachableStep)
    return (
      <Banner tone="danger" title={t(messages.nobodyReachable)} message={t(messages.nobodyReachableHint)} />
    );
  if (reachableStep === firstStep) return null;
  const duration = formatDuration(reachableStep.offsetMs);
  return (
    <Banner
      tone="caution"
      title={t(messages.firstStepUnreachable, { names: formatStepNames(firstStep, t) })}
      message={reachableStep.offsetMs > 0 ? t(messages.firstStepUnreachableHint, { duration }) : undefined}
    />
  );
}

/** `alertAt` is null until the server holds the timer. With `journeyId`, it lists who covers that journey. */
export function TimerCover({
  alertAt,
  journeyId,
}: {
  alertAt: string | null;
  journeyId?: string;
}): ReactNode {
  const t = useTranslate();
  const { formatTime, formatDuration } = useFormatter();
  const { steps, isUnavailable } = useCover('timer', alertAt, journeyId);
  const formatStepTime = ({ offsetMs }: CoverStep): string =>
    alertAt
      ? formatTime(addToTimestamp(alertAt, offsetMs))
      : t(messages.afterDue, { duration: formatDuration(GRACE_PERIOD_MS + offsetMs) });
  return (
    <Section title={t(messages.coverTitle)} footnote={isUnavailable ? t(messages.coverUnknown) : undefined}>
      {!steps && !isUnavailable && <LoadingState />}
      {steps && steps.length > 0 && (
        <RowGroup>
          {steps.map((step, index) => (
            <Row
              key={index}
              title={formatStepNames(step, t)}
              subtitle={`${formatStepTime(step)} · ${t(GROUP_NAMES[step.assignment ?? step.group])}`}
            >
              {!isUnavailable && <Reachability step={step} />}
            </Row>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function Reachability({
  step: { reachableCount: count, personCount: total },
}: {
  step: CoverStep;
}): ReactNode {
  const t = useTranslate();
  if (count === 0) return <Annunciator tone="caution" label={t(messages.unreachable)} />;
  return (
    <Annunciator
      tone="safe"
      label={t(count === total ? messages.reachable : messages.partlyReachable, { count, total })}
    />
  );
}
