import type { Tone } from '@safety/core/palette';
import { Check, Info, Minus, OctagonAlert, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './annunciator.module.css';
import { getToneStyle } from './colors';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Minus,
  accent: Info,
  safe: Check,
  caution: TriangleAlert,
  danger: OctagonAlert,
};

export interface AnnunciatorProps {
  tone: Tone;
  label: string;
  icon?: LucideIcon;
  /** Only for a status that demands action. */
  isSolid?: boolean;
}

export function Annunciator({
  tone,
  label,
  icon: Icon = TONE_ICONS[tone],
  isSolid = false,
}: AnnunciatorProps): ReactNode {
  return (
    <span className={classes.annunciator} style={getToneStyle(tone)} data-solid={isSolid}>
      <Icon size={13} aria-hidden />
      {label}
    </span>
  );
}
