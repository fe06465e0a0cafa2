import { PALETTES, type Tone } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/icon';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { PRESSED_STYLE, SPACING } from '../ui/theme';
import { DarkThemeScope } from '../ui/theme-provider';
import { PartBoundary } from '../shell/error-boundaries';
import type { TabDefinition } from '../shell/feature';
import type { TabName } from '../shell/routes';

const MAX_BADGE_COUNT = 99;

/** iOS has no trait for `tab`, so VoiceOver would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
  tabs: TabDefinition[];
  selectedName: string | undefined;
  bottomInset: number;
  onSelect: (name: TabName) => void;
}

export function TabBar({ tabs, selectedName, bottomInset, onSelect }: TabBarProps): ReactNode {
  const t = useTranslate();
  return (
    <DarkThemeScope>
      <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
        {tabs.map(({ name, title, icon, useBadgeCount, badgeTone = 'danger' }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : 'secondary';
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(title)}
              onPress={() => onSelect(name)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selectedTab,
                pressed && PRESSED_STYLE,
              ]}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text
                variant="smallStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(title)}
              </Text>
              {useBadgeCount && (
                <PartBoundary>
                  <Badge useCount={useBadgeCount} tone={badgeTone} />
                </PartBoundary>
              )}
            </Pressable>
          );
        })}
      </View>
    </DarkThemeScope>
  );
}

function Badge({ useCount, tone }: { useCount: () => number; tone: Tone }): ReactNode {
  const count = useCount();
  if (count === 0) return null;
  const { main, onMain } = PALETTES.dark.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: main }]}>
      <Text
        variant="figures"
        maxFontSizeMultiplier={1.2}
        isCentered
        style={[styles.label, { color: onMain }]}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: PALETTES.dark.ground,
    borderTopWidth: 1,
    borderTopColor: PALETTES.dark.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderTopWidth: 2,
    borderTopColor: 'transparent',
  },
  selectedTab: { borderTopColor: PALETTES.dark.tones.accent.main, backgroundColor: PALETTES.dark.panel },
  label: { fontSize: 11, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: 3,
    start: '50%',
    marginStart: 5,
    minWidth: 17,
    paddingHorizontal: 3,
    borderRadius: 2,
  },
});
