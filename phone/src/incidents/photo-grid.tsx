import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADIUS, createStyles, SPACING } from '../ui/theme';

export function PhotoGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

/** A square frame, a third of the grid's width, with an optional `caption` below it. */
export function PhotoCell({ caption, children }: PropsWithChildren<{ caption?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View style={styles.frame}>{children}</View>
      {caption}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', gap: SPACING.xs, padding: SPACING.xs },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    backgroundColor: colors.tones.neutral.tint,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
  },
}));
