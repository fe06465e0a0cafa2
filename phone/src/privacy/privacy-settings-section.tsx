import { getOffDutyChange } from '@safety/client/presence/off-duty';
import { accountCommands } from '@safety/core/accounts/commands';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useIsOffline, usePendingWrites, useUser } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { useSend } from '../app/requests';
import { SwitchRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';

export function PrivacySettingsSection(): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const openRoute = useOpenRoute();
  const user = useUser();
  const isOffline = useIsOffline();
  const hasUnsentChange = usePendingWrites(user.id).some((entry) => getOffDutyChange(entry) !== undefined);
  return (
    <Section title={t(messages.privacy)}>
      <RowGroup>
        <SwitchRow
          icon={Moon}
          title={t(messages.offDuty)}
          subtitle={t(messages.offDutyHint)}
          isChecked={user.offDuty}
          onChange={(offDuty) => void send(accountCommands.updateMe, { params: {}, body: { offDuty } })}
        >
          {isOffline && hasUnsentChange && (
            <Text variant="small" color="caution">
              {t(messages.dutyChangeUnsent)}
            </Text>
          )}
        </SwitchRow>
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
