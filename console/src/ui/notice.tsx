import type { Tone } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { TONE_ICONS } from './annunciator';
import { getToneStyle } from './colors';
import { describeError } from './feedback';
import classes from './notice.module.css';

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const Icon = TONE_ICONS[tone];
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} className={classes.notice} style={getToneStyle(tone)}>
      <Icon size={18} aria-hidden />
      <div>{children}</div>
    </div>
  );
}

/** Draws nothing if `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger">{describeError(error)}</Notice>;
}
