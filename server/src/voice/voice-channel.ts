import { MINUTE_MS } from '@safety/core/time';
import { CALL_INTERVAL_MS, type VoiceService } from '@safety/core/channels/voice-settings';
import { intersection, invariant } from 'es-toolkit';
import { VERBATIM_KIND, type ComposeContext } from '../channels/message-composer';
import { createComposerRunner } from '../channels/run-composer';
import { requireReadable } from '../channels/secrets';
import { getAttemptHandling } from '../emergencies/delivery-attempts';
import {
  PermanentDeliveryError,
  type AttemptHandling,
  type Channel,
  type PreparedDelivery,
} from '../engine/deliveries/channel';
import { bindDeliveryInsert, type Delivery } from '../engine/deliveries/queue';
import type { Engine } from '../engine/engine';
import type { OutboundHttp } from '../outbound/outbound-http';
import { listAwaitingEmergencies, readCallableNumber } from './awaiting-emergencies';
import { filterCallableIds, readCallDelayMs, reserveCall, type NewCall } from './call-limits';
import { createCallDelivery } from './schedule-calls';
import { buildCallRequest } from './twilio-protocol';
import { readVoiceService, VOICE_AUTH_TOKEN, VOICE_CHANNEL } from './voice-service';

interface CallPlan {
  call: NewCall;
  number: string;
  /** The emergencies that justify the call, and the next one. */
  dueIds: string[];
  handling: AttemptHandling;
}

const failWith = (message: string): PreparedDelivery['send'] => {
  return () => Promise.reject(new PermanentDeliveryError(message));
};
const failAtDailyLimit = failWith('The daily limit on calls is reached');

function describeCall({ ids: [id], targetId, attemptCount }: Delivery): NewCall {
  invariant(id, 'A delivery has at least one id');
  return { id, recipientId: targetId, emergencyIds: [], attemptNumber: attemptCount, isDiscreet: false };
}

/** Null if none of the delivery's emergencies needs a call any longer. */
async function planCall(
  engine: Engine,
  context: ComposeContext,
  delivery: Delivery,
): Promise<CallPlan | null> {
  const call = describeCall(delivery);
  const [number, awaiting] = await Promise.all([
    readCallableNumber(context, call.recipientId),
    listAwaitingEmergencies(context, call.recipientId),
  ]);
  const emergencyIds = awaiting.map(({ id }) => id);
  const queuedIds = intersection(emergencyIds, delivery.payloads.flat() as string[]);
  const dueIds = await filterCallableIds(context.connection, call, queuedIds);
  if (!number || dueIds.length === 0) return null;
  const handling = await getAttemptHandling(engine, context, awaiting, call.recipientId);
  return {
    call: { ...call, emergencyIds, isDiscreet: handling.isDiscreet ?? false },
    number,
    dueIds,
    handling,
  };
}

export function createVoiceChannel(engine: Engine, http: OutboundHttp): Channel {
  const { clock, database, secrets, writer } = engine;
  const runComposer = createComposerRunner(engine);

  function createSender(
    { orgId }: Delivery,
    service: VoiceService,
    callId: string,
    to: string,
  ): PreparedDelivery['send'] {
    return async (signal) => {
      try {
        const authToken = requireReadable(secrets.open(VOICE_AUTH_TOKEN, orgId, service.sealedAuthToken));
        await http.deliver({ ...buildCallRequest(service, authToken, { callId, to }), signal });
      } catch (error) {
        // The row stays, because a service that timed out may still place the call.
        await database.runInSystemScope(({ db }) =>
          db.updateTable('voiceCalls').set({ isRejected: true }).where('id', '=', callId).execute(),
        );
        throw error;
      }
    };
  }

  async function prepareTestCall(delivery: Delivery, service: VoiceService): Promise<PreparedDelivery> {
    const call = describeCall(delivery);
    const number = await runComposer(delivery, (context) => readCallableNumber(context, call.recipientId));
    if (!number) return { isDiscreet: true, send: failWith('This person has no number that can be called') };
    const isReserved = await writer.runTask(delivery.orgId, 'routine', {
      run: (tx) => reserveCall(tx, call, service.dailyCallLimit),
    });
    return isReserved
      ? { send: createSender(delivery, service, call.id, number) }
      : { isDiscreet: true, send: failAtDailyLimit };
  }

  async function prepareEmergencyCall(
    delivery: Delivery,
    service: VoiceService,
  ): Promise<PreparedDelivery | null> {
    const { orgId, targetId } = delivery;
    const plan = await runComposer(delivery, (context) => planCall(engine, context, delivery));
    if (!plan) return null;
    const { call, number, dueIds, handling } = plan;
    const reservation = await writer.runTask(orgId, 'safety', {
      async run(tx) {
        const delayMs = await readCallDelayMs(tx, call);
        if (delayMs === 0) return { isReserved: await reserveCall(tx, call, service.dailyCallLimit) };
        tx.enqueueDelivery(createCallDelivery(targetId, dueIds, delayMs));
        return null;
      },
    });
    if (!reservation) return null;
    const { isReserved } = reservation;
    return {
      isUnanswered: true,
      // The limit says nothing about the service or the number, so it must not mark either as failing.
      isDiscreet: call.isDiscreet || !isReserved,
      send: isReserved ? createSender(delivery, service, call.id, number) : failAtDailyLimit,
      async recordAttempt(attempt, connection) {
        const nextCalls =
          attempt.result === 'retrying' ? [] : [createCallDelivery(targetId, dueIds, CALL_INTERVAL_MS)];
        await Promise.all([
          connection.executeAll(bindDeliveryInsert(orgId, clock.getTime(), nextCalls)),
          handling.recordAttempt?.(attempt, connection),
        ]);
      },
    };
  }

  return {
    name: VOICE_CHANNEL,
    owner: 'organization',
    retryWindowMs: 15 * MINUTE_MS,
    async prepare(delivery) {
      const service = await readVoiceService(engine, delivery.orgId);
      if (delivery.kind !== VERBATIM_KIND) return service && prepareEmergencyCall(delivery, service);
      return service
        ? prepareTestCall(delivery, service)
        : { isDiscreet: true, send: failWith('No voice service is set up') };
    },
  };
}
