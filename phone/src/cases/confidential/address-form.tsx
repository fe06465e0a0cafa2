import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import type { OwnReport } from '@safety/core/cases/views';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeError } from '../../shell/requests';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Stack } from '../../ui/stack';
import { HandlersField } from './handlers-field';
import { confidentialMessages as messages } from './messages';
import { useHandlerChoice } from './use-handler-choice';

/** Sent directly instead of queued, so the reporter learns at once whether the report is still held. */
export function AddressForm({ report }: { report: OwnReport }): ReactNode {
  const t = useTranslate();
  const session = useSession();
  // The person whom the report is about may have removed its handler and named themselves.
  const choice = useHandlerChoice('none');
  const addressing = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      session.executeCommand(caseCommands.addressReport, {
        params: { id: report.id },
        body: choice.addressees,
      }),
  });
  return (
    <Stack>
      <HandlersField choice={choice} />
      {addressing.isError && <Banner tone="danger" title={describeError(addressing.error, t)} />}
      {choice.handlers.length > 0 && (
        <Button
          label={t(messages.send)}
          isDisabled={choice.addressees.handlerIds.length === 0}
          isBusy={addressing.isPending}
          onPress={() => addressing.mutate()}
        />
      )}
    </Stack>
  );
}
