import { incidentMessages, severityNames } from '@safety/core/incidents/messages';
import type { Severity } from '@safety/core/incidents/records';
import { SEVERITY_COLORS } from '@safety/core/palette';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { CORNER_RADIUS } from '../ui/theme';

export const SeverityBadge = memo(function SeverityBadge({ severity }: { severity: Severity }): ReactNode {
  const t = useTranslate();
  const { fill, text } = SEVERITY_COLORS[severity];
  return (
    <View
      accessible
      role="img"
      aria-label={t(incidentMessages.severityLabel, { severity, name: t(severityNames[severity]) })}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.3} style={{ color: text }}>
        {severity}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
});
