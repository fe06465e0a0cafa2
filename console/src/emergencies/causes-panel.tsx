import { sortBySeriousness, type Cause } from '@safety/core/emergencies/causes';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { formatCauseStatus, formatEmergencyKind } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { ChecklistRow } from '../ui/checklist';
import { formatDateTime, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';

/** Renders nothing for a single cause, which the page's header already shows. */
export function CausesPanel({ causes }: { causes: Cause[] }): ReactNode {
  if (causes.length < 2) return null;
  return (
    <Panel title={t(handlingMessages.causes)} isFlush>
      <ShortList
        items={sortBySeriousness(causes)}
        renderItem={({ id, kind, task, openedAt, endedAt, finding }) => (
          <ChecklistRow
            key={id}
            label={formatEmergencyKind({ kind, drill: false }, t)}
            description={joinParts([formatDateTime(openedAt), task])}
          >
            <Annunciator
              tone={endedAt ? 'neutral' : 'danger'}
              label={formatCauseStatus({ endedAt, finding }, t)}
            />
          </ChecklistRow>
        )}
      />
    </Panel>
  );
}
