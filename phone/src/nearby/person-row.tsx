import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { nearbyMessages } from '@safety/core/nearby/messages';
import type { PersonProximity } from '@safety/core/nearby/proximity';
import { memberMessages } from '@safety/core/team/messages';
import type { ReactNode } from 'react';
import { KIND_ICONS } from '../emergencies/kind-annunciator';
import { CallButton } from '../people/person-actions';
import { Annunciator } from '../ui/annunciator';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row } from '../ui/row';

interface PersonRowProps extends PersonProximity {
  hasArea: boolean;
  now: number;
}

export function PersonRow({ user, position, hasArea, now }: PersonRowProps): ReactNode {
  const t = useTranslate();
  const { formatAge, formatDistance } = useFormatter();
  const duress = useDuressWarning(user.id);

  function formatPosition(): string {
    if (!position) return t(user.offDuty ? memberMessages.offDuty : memberMessages.noPosition);
    const isInside = hasArea && position.distanceKm === 0;
    const distance = formatDistance(position.distanceKm * 1000);
    const age = t(memberMessages.position, { age: formatAge(position.at, now) });
    return `${t(isInside ? nearbyMessages.insideArea : nearbyMessages.distance, { distance })} · ${age}`;
  }

  return (
    <Row title={user.displayName} subtitle={formatPosition()} trailing={<CallButton userId={user.id} />}>
      {duress && <Annunciator isSolid tone="danger" icon={KIND_ICONS.duress} label={t(KIND_NAMES.duress)} />}
    </Row>
  );
}
