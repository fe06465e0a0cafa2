import { ALARM_COLORS } from '@safety/core/palette';
import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { CORNER_RADIUS, createStyles, SPACING } from '../ui/theme';

/** The hatched border that marks the SOS controls. */
export function GuardFrame({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const styles = useStyles();
  const patternId = useId();
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={20} height={20} patternUnits="userSpaceOnUse">
              <Path d="M0 0h10L0 10zM20 0v10L10 20H0z" fill={ALARM_COLORS.fill} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      <View style={styles.inner}>{children}</View>
    </View>
  );
}

/** The red face inside a `GuardFrame`, and the text on it. */
export const faceStyles = StyleSheet.create({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: ALARM_COLORS.fill,
  },
  text: { color: ALARM_COLORS.text },
});

const useStyles = createStyles(({ colors }) => ({
  frame: {
    padding: SPACING.md,
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: ALARM_COLORS.fill,
    borderRadius: CORNER_RADIUS,
  },
  inner: { flexGrow: 1, padding: SPACING.sm, backgroundColor: colors.panel, borderRadius: 2 },
}));
