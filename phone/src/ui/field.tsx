import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announcements';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon icon={CircleAlert} size={18} color="danger" />
          <Text variant="small" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});
