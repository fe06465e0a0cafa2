import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Panel } from './panel';
import { Text } from './text';
import { createStyles, DISABLED_STYLE, SPACING, TOUCH_TARGET, type ContentColor } from './theme';

export interface RowContentProps {
  title: string;
  /** Truncates a long title. Only for a row that opens the whole text. */
  maxTitleLines?: number;
  subtitle?: string;
  /** Short text at the end of the row. */
  value?: string;
  icon?: IconComponent;
  iconColor?: ContentColor;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

interface RowProps extends RowContentProps {
  /** Makes the row a button with a chevron. Such a row must not contain other controls. */
  onPress?: () => void;
}

export function Row({ onPress, ...contentProps }: RowProps): ReactNode {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <PressableRow role="button" onPress={() => onPress()}>
      <RowContent {...contentProps} />
      <Icon icon={ChevronRight} size={18} color="secondary" isDirectional />
    </PressableRow>
  );
}

/** A row's frame and pressed state, for custom content. */
export function PressableRow(props: Omit<PressableProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, props.disabled && DISABLED_STYLE]}
    />
  );
}

export function RowContent({
  title,
  maxTitleLines,
  subtitle,
  value,
  icon,
  iconColor = 'secondary',
  trailing,
  children,
}: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {value !== undefined && (
        <Text color="secondary" style={styles.trailing}>
          {value}
        </Text>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
}

/** A panel of rows. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Panel {...props} style={[styles.group, style]}>
      <View style={styles.groupContent}>{children}</View>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: colors.tones.neutral.tint },
  texts: { flex: 1, gap: 2 },
  trailing: { maxWidth: '50%' },
  group: { padding: 0, overflow: 'hidden' },
  // Clips the last row's divider.
  groupContent: { marginBottom: -1 },
}));
