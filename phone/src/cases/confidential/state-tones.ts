import type { OwnReport } from '@safety/core/cases/views';
import type { Tone } from '@safety/core/palette';

export const REPORT_STATE_TONES: Record<OwnReport['state'], Tone> = {
  held: 'caution',
  delivered: 'accent',
  read: 'safe',
  closed: 'neutral',
};
