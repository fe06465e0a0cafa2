import { PALETTES } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND_MARK } from '../ui/assets';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { DarkThemeScope } from '../ui/theme-provider';
import { messages } from './messages';

const PRODUCT_NAME = 'Workforce Safety';

export function BrandHeader(): ReactNode {
  const t = useTranslate();
  const { top } = useSafeAreaInsets();
  return (
    <DarkThemeScope>
      <View style={[styles.header, { paddingTop: top + SPACING.xl }]}>
        <Image aria-hidden source={BRAND_MARK} style={styles.mark} />
        <View style={styles.texts}>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {PRODUCT_NAME}
          </Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {t(messages.tagline)}
          </Text>
        </View>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    backgroundColor: PALETTES.dark.ground,
    borderBottomWidth: 1,
    borderBottomColor: PALETTES.dark.divider,
  },
  mark: { width: 88, height: 88, margin: -SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
