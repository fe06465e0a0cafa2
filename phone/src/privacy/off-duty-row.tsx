import { getOffDutyChange } from '@safety/client/presence/off-duty';
import { useUser } from '@safety/client/react/record-hooks';
import { useIsOffline, usePendingWrites } from '@safety/client/react/session-hooks';
import { accountCommands } from '@safety/core/accounts/commands';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useSend } from '../shell/requests';
import { SwitchRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { messages } from './messages';

export function OffDutyRow(): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const user = useUser();
  const isOffline = useIsOffline();
  const hasUnsentChange = usePendingWrites(user.id).some((entry) => getOffDutyChange(entry) !== undefined);
  return (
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
  );
}
