import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReadinessCheck } from '../../shell/feature';
import { Annunciator } from '../../ui/annunciator';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Inline } from '../../ui/stack';
import { LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { countProblems, useReadinessChecks } from './hooks';
import { messages } from './messages';

export function ReadinessSection(): ReactNode {
  const t = useTranslate();
  const checks = useReadinessChecks();
  if (!checks) return <LoadingState />;

  const count = countProblems(checks);
  const summary =
    count === 0 ? (
      <Annunciator tone="safe" label={t(messages.ready)} />
    ) : (
      <Annunciator tone="caution" isSolid label={t(messages.problemCount, { count })} />
    );
  return (
    <Section title={t(messages.title)} trailing={summary} footnote={t(messages.footnote)}>
      <RowGroup>
        {checks.map((check) => (
          <CheckRow key={check.title} {...check} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CheckRow({ title, status, problem, action }: ReadinessCheck): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Inline accessible style={styles.heading}>
        <Text variant="strong">{title}</Text>
        {problem === undefined ? (
          <Inline gap="xs">
            <Text variant="caption" color="safe">
              {status}
            </Text>
            <Icon icon={Check} size={16} color="safe" />
          </Inline>
        ) : (
          <Annunciator tone="caution" label={status} />
        )}
      </Inline>
      {problem !== undefined && (
        <Text variant="small" color="secondary">
          {problem}
        </Text>
      )}
      {action && <Button variant="outline" accessibilityLabel={`${action.label}: ${title}`} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { justifyContent: 'space-between' },
}));
