import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './stack';
import { Text } from './text';
import { createStyles, SPACING, type ContentColor } from './theme';

interface SectionHeaderProps {
  title: string;
  color?: ContentColor;
  /** Shown after the rule, such as a count. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, color = 'secondary', trailing }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="caption" color={color} style={styles.title}>
        {title}
      </Text>
      <View style={styles.rule} />
      {trailing}
    </View>
  );
}

export function Section({
  footnote,
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps & { footnote?: string }>): ReactNode {
  return (
    <Stack gap="sm">
      <SectionHeader {...headerProps} />
      {children}
      {footnote !== undefined && (
        <Text variant="small" color="secondary">
          {footnote}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
