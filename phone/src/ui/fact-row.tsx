import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles, SPACING } from './theme';

interface FactRowProps {
  label: string;
  value?: string;
  note?: string;
}

/** A row of a `RowGroup` whose value is too long to sit beside its label. */
export function FactRow({ label, value, note, children }: PropsWithChildren<FactRowProps>): ReactNode {
  return (
    <View style={useStyles().row}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="strong" selectable>
          {value}
        </Text>
      )}
      {note !== undefined && <Text variant="small">{note}</Text>}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
