import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { DURESS_PIN, SAFE_PIN, WRONG_PIN } from '../emergencies/support';

/** Queues a write on the person's phone, and records what it was meant to do. */
export async function queueWrite({ world, person }, command, params, body, intent = {}) {
  const { idempotencyKey, issuedAt } = await person.phone.enqueue(command, params, body);
  world.intents.set(idempotencyKey, {
    person,
    command,
    params,
    body: body ?? {},
    issuedAt,
    fix: person.phone.fix,
    ...intent,
  });
}

/** Queues a write as the app does after asking for a PIN. */
export function queueWithPin(step, command, params, body, intent) {
  const { person, random, world } = step;
  if (!person.hasPins) return queueWrite(step, command, params, body, intent);
  const pin = random.pick([SAFE_PIN, SAFE_PIN, SAFE_PIN, SAFE_PIN, SAFE_PIN, DURESS_PIN, WRONG_PIN]);
  const { fix, view } = person.phone;
  const position = fix
    ? { lat: fix.lat, lng: fix.lng, fixAgeMs: world.scenario.clock.getTime() - fix.time }
    : undefined;
  return queueWrite(
    step,
    command,
    params,
    { ...body, position, sealedPin: sealPin(view.get('pinSet', person.id), params.id, pin) },
    { ...intent, pin },
  );
}
