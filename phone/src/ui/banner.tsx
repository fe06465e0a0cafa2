import { ALARM_COLORS, type Tone } from '@safety/core/palette';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announcements';
import { TONE_ICONS } from './annunciator';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, PRESSED_STYLE, SPACING, TOUCH_TARGET, useTheme } from './theme';

export interface BannerContent {
  /** Announced to screen readers whenever it changes, so a countdown belongs in `message`. */
  title: string;
  message?: string;
  /** `alarm` is solid red, for an emergency that demands action. */
  tone: Tone | 'alarm';
  icon?: IconComponent;
}

interface BannerProps extends BannerContent {
  /** Leaves announcing `title` to the caller. */
  isSilent?: boolean;
  /** Spans the screen without side borders, as banners below the header do. */
  isFullWidth?: boolean;
  /** Makes the banner a button with a chevron. */
  onPress?: () => void;
  /** Controls below the message. Not for use with `onPress`. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone,
  icon,
  isSilent = false,
  isFullWidth = false,
  onPress,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(isSilent ? undefined : title);

  const isAlarm = tone === 'alarm';
  const { main, tint } = isAlarm ? { main: ALARM_COLORS.text, tint: ALARM_COLORS.fill } : colors.tones[tone];
  const style = [
    styles.banner,
    isFullWidth ? styles.fullWidth : styles.inset,
    { backgroundColor: tint, borderColor: isAlarm ? tint : main },
  ];
  const content = (
    <View style={styles.content}>
      <Icon
        icon={icon ?? TONE_ICONS[isAlarm ? 'danger' : tone]}
        size={isFullWidth ? 18 : 22}
        tintColor={main}
      />
      <View style={styles.texts}>
        <Text variant={isFullWidth ? 'smallStrong' : 'strong'} style={{ color: main }}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" style={isAlarm && { color: main }}>
            {message}
          </Text>
        )}
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
    </View>
  );

  if (!onPress)
    return (
      <View role={isAlarm || tone === 'danger' ? 'alert' : 'status'} style={style}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, styles.pressable, pressed && PRESSED_STYLE]}
    >
      {content}
      <Icon icon={ChevronRight} size={18} tintColor={main} isDirectional />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inset: { padding: SPACING.md, borderWidth: 1, borderRadius: CORNER_RADIUS },
  fullWidth: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  pressable: { minHeight: TOUCH_TARGET },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  controls: { gap: SPACING.sm, marginTop: SPACING.sm },
});
