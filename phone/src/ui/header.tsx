import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { PALETTES } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useTranslate } from './locale';
import { commonMessages } from './messages';
import { Text } from './text';
import { SPACING, TOUCH_TARGET } from './theme';
import { DarkThemeScope } from './theme-provider';

export const HEADER_HEIGHT = TOUCH_TARGET + SPACING.sm;

interface HeaderProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactNode {
  const t = useTranslate();
  const { top } = useSafeAreaInsets();
  return (
    <DarkThemeScope>
      <View style={[styles.header, { paddingTop: top }]}>
        <View style={styles.content}>
          {onBack && (
            <IconButton icon={ArrowLeft} label={t(commonMessages.back)} onPress={onBack} isDirectional />
          )}
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={[styles.title, !onBack && styles.indentedTitle]}
          >
            {title}
          </Text>
          {actions}
        </View>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: PALETTES.dark.ground,
    borderBottomWidth: 1,
    borderBottomColor: PALETTES.dark.divider,
  },
  content: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  indentedTitle: { marginHorizontal: SPACING.md },
});
