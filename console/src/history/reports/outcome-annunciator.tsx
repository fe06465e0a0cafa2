import { isSafeOutcome } from '@safety/core/emergencies/causes';
import { messages, OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import type { EmergencySummary } from '@safety/core/history/reports';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { t } from '../../ui/format';

export function OutcomeAnnunciator({
  summary: { supersededById, outcome },
}: {
  summary: EmergencySummary;
}): ReactNode {
  if (supersededById) return <Annunciator tone="danger" label={t(messages.superseded)} />;
  if (!outcome) return <Annunciator tone="danger" label="Still open" />;
  if (!isSafeOutcome(outcome)) return <Annunciator tone="danger" label={t(OUTCOME_NAMES[outcome])} />;
  const tone = outcome === 'false_alarm' || outcome === 'drill' ? 'neutral' : 'safe';
  return <Annunciator tone={tone} label={t(OUTCOME_NAMES[outcome])} />;
}
