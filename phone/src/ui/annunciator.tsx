import type { Tone } from '@safety/core/palette';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Minus,
  accent: Info,
  safe: Check,
  caution: TriangleAlert,
  danger: OctagonAlert,
};

interface AnnunciatorProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  /** Only for a status that demands action. */
  isSolid?: boolean;
}

/** A status indicator: an icon and a short label in the color of `tone`. */
export function Annunciator({
  label,
  tone,
  icon = TONE_ICONS[tone],
  isSolid = false,
}: AnnunciatorProps): ReactNode {
  const { main, onMain, tint } = useTheme().colors.tones[tone];
  const contentColor = isSolid ? onMain : main;
  return (
    <View style={styles.container}>
      <View style={[styles.box, { borderColor: main, backgroundColor: isSolid ? main : tint }]}>
        <Icon icon={icon} size={13} tintColor={contentColor} />
        <Text variant="caption" style={[styles.label, { color: contentColor }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the box at its content's width in a column, without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  box: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 2,
  },
  label: { flexShrink: 1 },
});
