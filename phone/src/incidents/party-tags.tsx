import { partyLabels } from '@safety/core/incidents/messages';
import type { InvolvedParty } from '@safety/core/incidents/records';
import type { ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { createStyles } from '../ui/theme';

export function PartyTags({ parties }: { parties: InvolvedParty[] }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  if (parties.length === 0) return null;
  return (
    <Inline gap="xs">
      {/* Keyed by index, so that a recycled list row reuses its views. */}
      {parties.map((party, index) => (
        <Text key={index} variant="small" style={styles.tag}>
          {t(partyLabels[party])}
        </Text>
      ))}
    </Inline>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 2,
    backgroundColor: colors.tones.neutral.tint,
  },
}));
