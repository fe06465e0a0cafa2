import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACING } from './theme';

interface ScreenProps {
  children: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` gives the whole area to a list or map. */
  layout?: 'scroll' | 'fill';
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ children, layout = 'scroll', footer, scrollRef }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const contentInset = footer ? 0 : bottom;
  return (
    <View style={styles.screen}>
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a screen that has no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + contentInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: SPACING.md + bottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
