import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { messages } from './messages';
import { OffDutyRow } from './off-duty-row';

export function PrivacySettingsSection(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <Section title={t(messages.privacy)}>
      <RowGroup>
        <OffDutyRow />
        <Row
          icon={Eye}
          title={t(messages.whatIsShared)}
          subtitle={t(messages.whatIsSharedHint)}
          onPress={() => openRoute({ screen: 'Privacy' })}
        />
      </RowGroup>
    </Section>
  );
}
