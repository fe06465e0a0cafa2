import { useOrg } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { sendMessages } from '@safety/core/musters/send-messages';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../shell/hooks';
import { SwitchRow } from '../../ui/choice-rows';
import { useFormatter, useTranslate } from '../../ui/locale';
import { PickerField } from '../../ui/picker-field';
import { RowGroup } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { messages } from '../messages';
import type { DraftFieldProps } from './draft-props';

const MAX_PICKABLE_DURATION_MS = 366 * DAY_MS;

export function NoticeFields({ draft: { urgent, expiresAt }, errors, onChange }: DraftFieldProps): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { DateTimePicker } = useDevice();
  const session = useSession();
  const { hasSmsGateway } = useOrg();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Stack>
      <RowGroup>
        <SwitchRow
          title={t(sendMessages.urgent)}
          subtitle={t(sendMessages.urgentHint, { hasSmsGateway })}
          isChecked={urgent}
          onChange={(isChecked) => onChange({ urgent: isChecked })}
        />
        <SwitchRow
          title={t(messages.hasExpiry)}
          subtitle={t(messages.hasExpiryHint)}
          isChecked={expiresAt !== null}
          onChange={(isChecked) =>
            onChange({ expiresAt: isChecked ? toTimestamp(session.getServerTime() + DAY_MS) : null })
          }
        />
      </RowGroup>
      {expiresAt && (
        <PickerField
          label={t(messages.expiry)}
          text={formatDateTime(expiresAt)}
          icon={CalendarClock}
          error={errors.expiresAt}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          {isPickerOpen && (
            <DateTimePicker
              value={new Date(expiresAt)}
              maximumValue={new Date(session.getServerTime() + MAX_PICKABLE_DURATION_MS)}
              accessibilityLabel={t(messages.expiry)}
              onChange={(date) => onChange({ expiresAt: date.toISOString() })}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </PickerField>
      )}
    </Stack>
  );
}
