import { useUser } from '@safety/client/react/record-hooks';
import type { PublicPinSet } from '@safety/core/emergencies/pins/records';
import { journeyCommands } from '@safety/core/journeys/commands';
import type { Journey } from '@safety/core/journeys/records';
import { needsPin, type JourneyUpdate } from '@safety/core/journeys/transitions';
import { useState, type ReactNode } from 'react';
import { useOwnPinSet, usePinPrompt } from '../emergencies/pins/use-pin-prompt';
import { useSend } from '../shell/requests';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { useTravellers } from './hooks';
import { messages } from './messages';

interface JourneyUpdates {
  /** Resolves to whether the write was queued. */
  sendUpdate: (update: JourneyUpdate) => Promise<boolean>;
  /** Must be rendered by the caller. */
  prompts: ReactNode;
}

/** A traveller without PINs hands the phone to one who has them. */
export function useJourneyUpdates(journey: Journey): JourneyUpdates {
  const t = useTranslate();
  const send = useSend();
  const { id: userId } = useUser();
  const travellers = useTravellers(journey);
  const { requestPin, pinPrompt } = usePinPrompt();
  const fellowPinSets = useOwnPinSet() ? [] : journey.pinSets.filter(({ id }) => id !== userId);
  const [choice, setChoice] = useState<{ onChoose: (pinSet: PublicPinSet | null) => void } | null>(null);

  async function choosePinSet(): Promise<PublicPinSet | null> {
    const pinSet = await new Promise<PublicPinSet | null>((resolve) => setChoice({ onChoose: resolve }));
    setChoice(null);
    return pinSet;
  }

  async function requestProof(): Promise<Partial<JourneyUpdate> | null> {
    if (fellowPinSets.length === 0) return requestPin(journey.id);
    const pinSet = await choosePinSet();
    const proof = pinSet && (await requestPin(journey.id, pinSet));
    return proof && { ...proof, pinUserId: pinSet.id };
  }

  async function sendUpdate(update: JourneyUpdate): Promise<boolean> {
    const proof = needsPin(journey, update) ? await requestProof() : {};
    return (
      proof !== null &&
      send(journeyCommands.updateJourney, { params: { id: journey.id }, body: { ...update, ...proof } })
    );
  }

  const choicePrompt = choice && (
    <Sheet isOpen title={t(messages.whosePin)} onClose={() => choice.onChoose(null)}>
      <RowGroup>
        {fellowPinSets.map((pinSet) => (
          <Row
            key={pinSet.id}
            title={travellers.find((traveller) => traveller.userId === pinSet.id)?.name ?? ''}
            onPress={() => choice.onChoose(pinSet)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
  return { sendUpdate, prompts: choicePrompt ?? pinPrompt };
}
