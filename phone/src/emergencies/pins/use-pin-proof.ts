import { useSession } from '@safety/client/react/session-hooks';
import { pinCommands, type PinProof } from '@safety/core/emergencies/pins/commands';
import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import type { PublicPinSet } from '@safety/core/emergencies/pins/records';
import { createPositionReport, type PositionReport } from '@safety/core/emergencies/position-report';
import { SECOND_MS } from '@safety/core/time';
import { v4 as createUuid } from 'uuid';
import { useDevice } from '../../shell/hooks';

/** A sensor that hangs must not hold up a check-in. */
const SENSOR_TIMEOUT_MS = SECOND_MS / 2;

export interface ReportedPin {
  pin: string;
  entryId?: string;
}

interface PinProofs {
  /** The proof is the same in size and timing for both PINs. */
  createProof: (pinSet: PublicPinSet, recordId: string, pin: string) => Promise<PinProof>;
  /** Tells the server of a PIN that no other write will carry, so that it can raise its alarm. */
  reportEntry: (pinSet: PublicPinSet, pin: string) => Promise<ReportedPin>;
}

export function usePinProofs(): PinProofs {
  const device = useDevice();
  const { outbox } = useSession();

  async function readPosition(): Promise<PositionReport | undefined> {
    const timeout = new Promise<undefined>((resolve) =>
      device.clock.setTimeout(() => resolve(undefined), SENSOR_TIMEOUT_MS),
    );
    const reading = Promise.all([device.location.getLastKnownFix(), device.getBatteryLevel()]).catch(
      device.reportError,
    );
    const [fix = null, batteryLevel] = (await Promise.race([reading, timeout])) ?? [];
    return createPositionReport(fix, batteryLevel ?? undefined, device.clock.getTime());
  }

  async function createProof(pinSet: PublicPinSet, recordId: string, pin: string): Promise<PinProof> {
    return { sealedPin: sealPin(pinSet, recordId, pin), position: await readPosition() };
  }

  async function reportEntry(pinSet: PublicPinSet, pin: string): Promise<ReportedPin> {
    const id = createUuid();
    try {
      const body = await createProof(pinSet, id, pin);
      await outbox.enqueue(pinCommands.enterPin, { params: { id }, body });
      return { pin, entryId: body.sealedPin };
    } catch (error) {
      device.reportError(error);
      return { pin };
    }
  }

  return { createProof, reportEntry };
}
