import { useRecord, useUser } from '@safety/client/react/record-hooks';
import type { PinProof } from '@safety/core/emergencies/pins/commands';
import type { PinSet, PublicPinSet } from '@safety/core/emergencies/pins/records';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../shell/hooks';
import { describeError } from '../../shell/requests';
import { useTranslate } from '../../ui/locale';
import { showToast } from '../../ui/toast';
import { PinSheet } from './pin-sheet';
import { usePinProofs } from './use-pin-proof';

interface PinPrompt {
  /** Resolves to the fields to add to the command's body, or to null if the user backs out. */
  requestPin: (recordId: string, pinSet?: PublicPinSet) => Promise<PinProof | null>;
  /** Must be rendered by the caller. */
  pinPrompt: ReactNode;
}

export function useOwnPinSet(): PinSet | undefined {
  return useRecord('pinSet', useUser().id);
}

/** A user without PINs is not asked. */
export function usePinPrompt(): PinPrompt {
  const t = useTranslate();
  const { reportError } = useDevice();
  const { createProof } = usePinProofs();
  const ownPinSet = useOwnPinSet();
  const [request, setRequest] = useState<{
    pinSet: PublicPinSet;
    onFinish: (pin: string | null) => void;
  } | null>(null);

  async function requestPin(
    recordId: string,
    pinSet: PublicPinSet | undefined = ownPinSet,
  ): Promise<PinProof | null> {
    if (!pinSet) return {};
    const pin = await new Promise<string | null>((resolve) => setRequest({ pinSet, onFinish: resolve }));
    setRequest(null);
    if (pin === null) return null;
    try {
      return await createProof(pinSet, recordId, pin);
    } catch (error) {
      reportError(error);
      showToast(describeError(error, t), 'danger');
      return null;
    }
  }

  return { requestPin, pinPrompt: request && <PinSheet {...request} /> };
}
