import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { Text } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { awaitsAnswerFrom } from '@safety/core/emergencies/acknowledgement';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import type { Emergency } from '@safety/core/emergencies/records';
import { joinParts } from '@safety/core/formatting';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { getEmergencyPath } from '../../shell/paths';
import { t } from '../../ui/format';
import { KIND_ICONS } from '../emergency-labels';
import classes from './alarm.module.css';

interface EmergencyBannerProps {
  /** The most pressing one. */
  emergency: Emergency;
  openCount: number;
}

export function EmergencyBanner({ emergency, openCount }: EmergencyBannerProps): ReactNode {
  const { id: userId } = useUser();
  const Icon = KIND_ICONS[emergency.kind];
  return (
    <div role="alert">
      <Link
        to={getEmergencyPath(emergency.id)}
        className={classes.banner}
        data-sounding={awaitsAnswerFrom(emergency, userId)}
      >
        <Icon size={32} aria-hidden />
        <div className={classes.text}>
          <Text size="xl" fw={700} lineClamp={2}>
            {formatEmergencyTitle(emergency, t)}
          </Text>
          <Text size="sm">
            {joinParts([
              formatEmergencyStatus(emergency, t),
              openCount > 1 && t(handlingMessages.openCount, { count: openCount }),
            ])}
          </Text>
        </div>
        <span className={classes.action}>
          Open
          <ChevronRight size={20} aria-hidden />
        </span>
      </Link>
    </div>
  );
}
