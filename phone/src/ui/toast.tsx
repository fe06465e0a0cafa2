import type { Tone } from '@safety/core/palette';
import { SECOND_MS } from '@safety/core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { announceText } from './announcements';
import { TONE_ICONS } from './annunciator';
import { HEADER_HEIGHT } from './header';
import { Icon } from './icon';
import { Panel } from './panel';
import { Text } from './text';
import { SPACING } from './theme';
import { DarkThemeScope } from './theme-provider';

const VISIBILITY_MS = 5 * SECOND_MS;

export function showToast(text: string, tone: Tone = 'accent'): void {
  Toast.show({ text1: text, props: { tone } });
  announceText(text);
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible, props: { tone } }: ToastConfigParams<{ tone: Tone }>) =>
    isVisible && (
      <Panel role="alert" tone={tone} style={styles.toast}>
        <Icon icon={TONE_ICONS[tone]} color={tone} />
        <Text variant="smallStrong" style={styles.text}>
          {text1}
        </Text>
      </Panel>
    ),
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <DarkThemeScope>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        topOffset={top + HEADER_HEIGHT + SPACING.sm}
        visibilityTime={VISIBILITY_MS}
        swipeable={false}
      />
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  toast: {
    // A toast must never intercept a tap on the SOS button.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
