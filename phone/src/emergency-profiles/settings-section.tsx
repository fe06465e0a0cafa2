import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { messages } from './messages';

export function ProfileSettingsSection(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <RowGroup>
      <Row
        title={t(messages.profile)}
        subtitle={t(messages.edit)}
        icon={HeartPulse}
        onPress={() => openRoute({ screen: 'EmergencyProfile' })}
      />
    </RowGroup>
  );
}
