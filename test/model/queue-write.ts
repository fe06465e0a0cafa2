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
