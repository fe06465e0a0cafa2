import { MINUTE_MS } from '@safety/core/time';
import { timerInputSchema } from '@safety/core/timers/commands';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from '@safety/core/timers/schedule';
import type { ReactNode } from 'react';
import { Chip } from '../ui/chip';
import { extractDigits } from '../ui/digits';
import { useFormatter, useTranslate } from '../ui/locale';
import { Inline, Stack } from '../ui/stack';
import { TextField } from '../ui/text-field';
import { messages } from './messages';

const PRESET_MINUTES = [15, 30, 60, 120];

/** Undefined if `text` is not a valid duration. */
export function parseMinutes(text: string, maxMinutes = MAX_TIMER_MINUTES): number | undefined {
  return timerInputSchema.shape.minutes.max(maxMinutes).safeParse(Number(text)).data;
}

interface DurationFieldProps {
  value: string;
  showsError: boolean;
  maxMinutes?: number;
  onChange: (text: string) => void;
}

export function DurationField({
  value,
  showsError,
  maxMinutes = MAX_TIMER_MINUTES,
  onChange,
}: DurationFieldProps): ReactNode {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const isInvalid = showsError && parseMinutes(value, maxMinutes) === undefined;
  return (
    <Stack gap="sm">
      <TextField
        label={t(messages.minutes)}
        error={isInvalid ? t(messages.minutesRange, { min: MIN_TIMER_MINUTES, max: maxMinutes }) : undefined}
        inputMode="numeric"
        maxLength={4}
        selectTextOnFocus
        value={value}
        onChangeText={(text) => onChange(extractDigits(text))}
      />
      <Inline role="radiogroup" aria-label={t(messages.presets)}>
        {PRESET_MINUTES.filter((minutes) => minutes <= maxMinutes).map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes * MINUTE_MS)}
            isSelected={Number(value) === minutes}
            onPress={() => onChange(String(minutes))}
          />
        ))}
      </Inline>
    </Stack>
  );
}
