import { Radio, Stack, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { journeyCommands } from '@safety/core/journeys/commands';
import { getNextWaypoint, isOnLastLeg } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import {
  createCheckIn,
  createDelay,
  createDeparture,
  DELAY_CHOICES_MINUTES,
} from '@safety/core/journeys/reports';
import { journeyUpdateSchema, type JourneyUpdate } from '@safety/core/journeys/transitions';
import { MINUTE_MS } from '@safety/core/time';
import { useState, type ReactNode } from 'react';
import { OwnPinInput } from '../emergencies/pin-input';
import { FormDialog } from '../ui/form';
import { formatter } from '../ui/format';
import { useSchemaForm } from '../ui/use-schema-form';

/** By label. */
function listReports(journey: Journey, now: number): Record<string, JourneyUpdate> {
  const { name } = getNextWaypoint(journey);
  if (!journey.departedAt)
    return {
      [`They have left ${name}`]: createDeparture(journey, now),
      'The journey is cancelled': { action: 'cancel' },
    };
  const delays = DELAY_CHOICES_MINUTES.map(
    (minutes) =>
      [
        `They need ${formatter.formatDuration(minutes * MINUTE_MS)} more`,
        createDelay(journey, minutes, now),
      ] as const,
  );
  return {
    [`They have reached ${name}${isOnLastLeg(journey) ? ', which ends the watch' : ''}`]:
      createCheckIn(journey),
    ...Object.fromEntries(delays),
    'They have stopped travelling, which ends the watch': { action: 'cancel' },
  };
}

export function ReportDialog({ journey, onClose }: { journey: Journey; onClose: () => void }): ReactNode {
  const session = useSession();
  // As they were when the dialog opened, so that a traveller's check-in meanwhile does not change their meaning.
  const [reports] = useState(() => listReports(journey, session.getServerTime()));
  const form = useSchemaForm({
    schema: journeyUpdateSchema,
    initialValues: { report: Object.keys(reports)[0] ?? '', pin: '' },
    toInput: ({ report, pin }) => ({ ...reports[report], ...(pin && { pin }) }),
    submit: (body) =>
      session.executeCommand(journeyCommands.updateJourney, { params: { id: journey.id }, body }),
    successMessage: 'Report logged.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;

  return (
    <FormDialog title="Log a report" form={form} submitLabel="Log report" onClose={onClose}>
      <Text>For what the travellers have told you by radio or phone. It is recorded under your name.</Text>
      <Radio.Group label="What did they say?" {...getInputProps('report')}>
        <Stack gap="xs" mt="xs">
          {Object.keys(reports).map((label) => (
            <Radio key={label} value={label} label={label} />
          ))}
        </Stack>
      </Radio.Group>
      {journey.departedAt && <OwnPinInput {...getInputProps('pin')} />}
    </FormDialog>
  );
}
