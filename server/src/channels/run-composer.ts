import type { AnyRecord, RecordOf, RecordType } from '@safety/core/records';
import { compact, keyBy, uniq } from 'es-toolkit';
import type { Connection } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import { getPoolName, type Delivery } from '../engine/deliveries/queue';
import type { Engine } from '../engine/engine';
import type { ComposeContext } from './message-composer';

/** From this many records, a message is one of a flood, and other recipients will need the same ones. */
const MIN_CACHED_RECORD_COUNT = 5;

type ComposedDelivery = Pick<Delivery, 'orgId' | 'ids' | 'isCritical' | 'isRateLimited'>;

interface Composition {
  delivery: ComposedDelivery;
  run: (context: ComposeContext) => Promise<unknown>;
}

export type RunComposer = <Result>(
  delivery: ComposedDelivery,
  compose: (context: ComposeContext) => Promise<Result>,
) => Promise<Result>;

function createContext(
  { store, recordCache, clock }: Engine,
  connection: Connection,
  { orgId, isRateLimited }: ComposedDelivery,
): ComposeContext {
  const loadTogether = createCoalescer(async (type, idLists: string[][]) => {
    const ids = uniq(idLists.flat());
    const source =
      isRateLimited && type !== 'alert' && ids.length >= MIN_CACHED_RECORD_COUNT ? recordCache : store;
    const records: AnyRecord[] = await source.load(connection, orgId, type as RecordType, ids);
    return keyBy(records, ({ id }) => id);
  });
  return {
    orgId,
    now: clock.getTime(),
    connection,
    async loadRecords<Type extends RecordType>(type: Type, ids: string[]) {
      const recordsById = await loadTogether(type, ids);
      return compact(ids.map((id) => recordsById[id])) as RecordOf<Type>[];
    },
  };
}

/**
 * Messages that are worded at the same time, such as one SOS's to 40 responders, share a connection and
 * their queries. It never uses the pool for reads, so that a flood of them cannot delay an SOS's message.
 */
export function createComposerRunner(engine: Engine): RunComposer {
  const composeTogether = createCoalescer(async (_key, compositions: Composition[]) => {
    const delivery = compositions[0]?.delivery;
    if (!delivery) return;
    await engine.database.runInSystemScope((connection) => {
      const context = createContext(engine, connection, delivery);
      return Promise.all(compositions.map(({ run }) => run(context)));
    }, getPoolName(delivery));
  });

  return (delivery, compose) =>
    new Promise((resolve, reject) => {
      // A rate-limited message can stand for thousands of alerts, and several at once would block the process.
      const key = delivery.isRateLimited ? String(delivery.ids[0]) : delivery.orgId + getPoolName(delivery);
      const run = (context: ComposeContext): Promise<void> => compose(context).then(resolve, reject);
      composeTogether(key, { delivery, run }).catch(reject);
    });
}
