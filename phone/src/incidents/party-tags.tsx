import { partyLabels } from '@safety/core/incidents/messages';
import type { InvolvedParty } from '@safety/core/incidents/records';
import type { ReactNode } from 'react';
import { Tag } from '../ui/chip';
import { useTranslate } from '../ui/locale';
import { Inline } from '../ui/stack';

export function PartyTags({ parties }: { parties: InvolvedParty[] }): ReactNode {
  const t = useTranslate();
  if (parties.length === 0) return null;
  return (
    <Inline gap="xs">
      {parties.map((party) => (
        <Tag key={party} label={t(partyLabels[party])} />
      ))}
    </Inline>
  );
}
