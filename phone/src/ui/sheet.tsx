import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ConfirmationHost } from './confirmation';
import { useTranslate } from './locale';
import { commonMessages } from './messages';
import { Overlay } from './overlay';
import { Footer } from './screen';
import { Text } from './text';
import { createStyles, SPACING } from './theme';
import { ToastHost } from './toast';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** `scroll` pads the children and fits their height. `fill` gives the full height to a list or map. */
  layout?: 'scroll' | 'fill';
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  // A modal would cover the screen that a tapped notification opens.
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.sheet, layout === 'fill' && styles.fill, !footer && { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon={X} label={t(commonMessages.close)} onPress={onClose} />
        </View>
        {layout === 'scroll' ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
      {/* A modal is a native window of its own, which covers the app's hosts. */}
      <ConfirmationHost />
      <ToastHost />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: { flexShrink: 1, backgroundColor: colors.ground, borderTopWidth: 1, borderTopColor: colors.outline },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { gap: SPACING.lg, padding: SPACING.lg },
}));
