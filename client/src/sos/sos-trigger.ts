import { createSosId } from '@safety/core/channels/sos-text';
import { countdownMachine } from '@safety/core/sos/countdown-machine';
import type { CancelTimeout } from '@safety/core/time';
import { createActor, type Actor } from 'xstate';
import { PositionReporter, type PositionSensors } from '../emergencies/position-reporter';
import type { Session } from '../session';
import { COUNTING_SOS_ID } from './countdown';
import { findLatestSos, isOpenRealSos } from './sos-status';

/** Runs the SOS countdown and queues the SOS. It lasts as long as the session, whatever screen is shown. */
export class SosTrigger {
  readonly countdown: Actor<typeof countdownMachine>;
  readonly positionReporter: PositionReporter;

  constructor(
    private readonly session: Session,
    sensors: PositionSensors,
  ) {
    const { clock } = session.ports;
    this.positionReporter = new PositionReporter(session, sensors);
    this.countdown = createActor(countdownMachine, {
      clock: {
        setTimeout: (callback, delayMs) => clock.setTimeout(callback, delayMs),
        clearTimeout: (cancelTimeout: CancelTimeout) => cancelTimeout(),
      },
    });
  }

  start(): void {
    const { localValues, ports } = this.session;
    const interruptedSosId = localValues.get(COUNTING_SOS_ID);
    if (interruptedSosId) this.positionReporter.raiseSos(interruptedSosId);

    this.countdown.on('confirmed', ({ sosId }) => this.positionReporter.raiseSos(sosId));
    this.countdown.subscribe((snapshot) => {
      const countingSosId = snapshot.matches('counting') ? snapshot.context.sosId : null;
      if (countingSosId === localValues.get(COUNTING_SOS_ID)) return;
      localValues.set(COUNTING_SOS_ID, countingSosId).catch(ports.reportError);
      this.positionReporter.setIsCountingDown(countingSosId !== null);
    });
    this.countdown.start();
    this.positionReporter.start();
  }

  stop(): void {
    this.sendNow();
    this.countdown.stop();
    this.positionReporter.stop();
  }

  /** Does nothing during a countdown or while a real SOS is open. */
  press(): void {
    const userId = this.session.getUser().id;
    if (isOpenRealSos(findLatestSos(this.session.view.list('sos'), userId))) return;
    this.countdown.send({ type: 'press', sosId: createSosId(userId) });
  }

  /** Returns false if it is too late. */
  cancel(): boolean {
    const isCounting = this.countdown.getSnapshot().matches('counting');
    this.countdown.send({ type: 'cancel' });
    return isCounting;
  }

  /** Does nothing outside a countdown. */
  readonly sendNow = (): void => this.countdown.send({ type: 'sendNow' });
}
