import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconComponent } from './icon';
import { useTranslate } from './locale';
import { commonMessages } from './messages';
import { Stack } from './stack';
import { Text } from './text';
import { CORNER_RADIUS, createStyles, SPACING, useTheme, type ContentColor } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  iconColor?: ContentColor;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

/** Stands in for content that is absent or failed to load. */
export function EmptyState({
  icon,
  iconColor = 'secondary',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon icon={icon} size={28} color={iconColor} />
      </View>
      <Stack gap="xs" style={styles.texts}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.tones.accent.main} />
      <Text color="secondary" isCentered>
        {label ?? t(commonMessages.loading)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  iconFrame: {
    padding: SPACING.lg,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
  },
  texts: { alignSelf: 'stretch' },
}));
