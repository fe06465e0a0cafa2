import { Text } from '@mantine/core';
import type { Cover, CoverStep } from '@safety/core/emergencies/endpoints';
import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { formatNames, formatter, t } from '../../ui/format';
import classes from './ladder-list.module.css';

export const COVER_KINDS = ['sos', 'timer', 'help'] satisfies (keyof Cover)[];

function Step({ step, maxNameCount }: { step: CoverStep; maxNameCount: number }): ReactNode {
  const { group, assignment, offsetMs, people, personCount, reachableCount } = step;
  const names = people.slice(0, maxNameCount).map(({ name }) => name);
  return (
    <li className={classes.step}>
      <span className={classes.offset}>
        {offsetMs === 0 ? 'At once' : `+${formatter.formatDuration(offsetMs)}`}
      </span>
      <div>
        <Text size="sm" fw={700}>
          {formatNames(names, personCount)}
        </Text>
        <Text size="sm" c="dimmed">
          {t(GROUP_NAMES[assignment ?? group])}
        </Text>
        {reachableCount < personCount && (
          <Text size="sm" c="caution" className={classes.warning}>
            <WifiOff size={13} aria-hidden />
            {reachableCount === 0
              ? 'Unreachable'
              : `${personCount - reachableCount} of ${personCount} unreachable`}
          </Text>
        )}
      </div>
    </li>
  );
}

/** Who is alerted, and when, for as long as nobody acknowledges. */
export function LadderList({ steps, maxNameCount }: { steps: CoverStep[]; maxNameCount: number }): ReactNode {
  if (steps.length === 0) return <Annunciator tone="caution" label="Nobody" isSolid />;
  return (
    <ol className={classes.list}>
      {steps.map((step, index) => (
        <Step key={index} step={step} maxNameCount={maxNameCount} />
      ))}
    </ol>
  );
}
