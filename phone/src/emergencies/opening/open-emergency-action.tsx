import { useUser } from '@safety/client/react/record-hooks';
import { TEAM_RESPONDER_ROLES } from '@safety/core/accounts/records';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../../shell/navigation';
import { IconButton } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { messages } from '../messages';

/** For a header. Renders nothing for a worker. */
export function OpenEmergencyAction(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  if (!TEAM_RESPONDER_ROLES.includes(useUser().role)) return null;
  return (
    <IconButton
      icon={UserSearch}
      label={t(messages.openForSomeone)}
      onPress={() => openRoute({ screen: 'OpenEmergency' })}
    />
  );
}
