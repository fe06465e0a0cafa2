import { useOrg } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { sendMessages } from '@safety/core/musters/send-messages';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import type { ReactNode } from 'react';
import { FutureTimeField } from '../../shell/future-time-field';
import { SwitchRow } from '../../ui/choice-rows';
import { useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { messages } from '../messages';
import type { DraftFieldProps } from './draft-props';

export function NoticeFields({ draft: { urgent, expiresAt }, errors, onChange }: DraftFieldProps): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const { hasSmsGateway } = useOrg();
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
        <FutureTimeField
          label={t(messages.expiry)}
          value={expiresAt}
          error={errors.expiresAt}
          onChange={(timestamp) => onChange({ expiresAt: timestamp })}
        />
      )}
    </Stack>
  );
}
