import { incidentMessages, severityDefinitions, severityNames } from '@safety/core/incidents/messages';
import { SEVERITIES, type Severity } from '@safety/core/incidents/records';
import { SEVERITY_COLORS } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Field } from '../../ui/field';
import { useTranslate } from '../../ui/locale';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, createStyles, PRESSED_STYLE, SPACING, TOUCH_TARGET } from '../../ui/theme';
import { messages } from '../messages';
import { reportMessages } from './messages';

interface SeverityFieldProps {
  value: Severity | null;
  error?: string;
  onChange: (severity: Severity) => void;
}

export function SeverityField({ value, error, onChange }: SeverityFieldProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const hint = value
    ? `${t(severityNames[value])} · ${t(severityDefinitions[value])}`
    : t(reportMessages.severityHint);
  return (
    <Field label={t(messages.severity)} hint={hint} error={error}>
      <View role="radiogroup" aria-label={t(messages.severity)} style={styles.options}>
        {SEVERITIES.map((severity) => {
          const { fill, text } = SEVERITY_COLORS[severity];
          const isSelected = severity === value;
          return (
            <Pressable
              key={severity}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(incidentMessages.severityLabel, { severity, name: t(severityNames[severity]) })}
              onPress={() => onChange(severity)}
              style={({ pressed }) => [
                styles.option,
                isSelected && [styles.selected, { backgroundColor: fill }],
                pressed && PRESSED_STYLE,
              ]}
            >
              <Text variant={isSelected ? 'title' : 'heading'} style={isSelected && { color: text }}>
                {severity}
              </Text>
              <View style={[styles.colorBar, { backgroundColor: fill }]} />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  selected: { borderWidth: 2, borderColor: colors.text },
  colorBar: { position: 'absolute', start: 0, end: 0, bottom: 0, height: SPACING.xs },
}));
