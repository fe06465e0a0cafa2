import type { LiveSignal } from '@safety/core/protocol/sync';
import { applyFrozenView, isRecordCritical, redactRecord, type AnyRecord } from '@safety/core/records';
import { getViewerTopics, type Topic } from '@safety/core/topics';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import type { Head, LogEntry, SequencedChange } from '../changes/change-log';
import type { LiveChange } from './pending-changes';
import { SendScheduler } from './send-scheduler';
import type { Subscriber } from './subscriber';

export interface SignalItem {
  topics: Topic[];
  item: unknown;
}

type Pages = Map<Subscriber, LiveChange[]>;

/** A page that skips the scheduler holds the records of an SOS or two, and little of the backlog behind them. */
const CRITICAL_PAGE_LENGTH = 8 * 1024;

const NO_SUBSCRIBERS = new Set<Subscriber>();

function appendTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Without `shown`, it is a removal. */
function toLiveChange({ seq, type, id }: SequencedChange, shown: AnyRecord | undefined): LiveChange {
  let unredactedJson: string | undefined;
  const serializeRecord = (viewer: Viewer): string => {
    if (!shown) return 'null';
    const visible = redactRecord(viewer, type, shown);
    return visible === shown ? (unredactedJson ??= JSON.stringify(shown)) : JSON.stringify(visible);
  };
  return {
    key: type + id,
    seq,
    isCritical: isRecordCritical(type, shown),
    serialize: (viewer) => `{"type":"${type}","id":"${id}","record":${serializeRecord(viewer)}}`,
  };
}

// Each loop has a function of its own. With code after it, one large audience makes V8 deoptimize every later call.
function addRecordToPages(pages: Pages, change: SequencedChange, audience: ReadonlySet<Subscriber>): void {
  const { type, record } = change;
  let shared: LiveChange | undefined;
  for (const subscriber of audience) {
    const shown = record && subscriber.viewer && applyFrozenView(subscriber.viewer, type, record);
    if (shown)
      appendTo(
        pages,
        subscriber,
        shown === record ? (shared ??= toLiveChange(change, record)) : toLiveChange(change, shown),
      );
  }
}

function addRemovalToPages(
  pages: Pages,
  change: SequencedChange,
  formerAudience: ReadonlySet<Subscriber>,
  audience: ReadonlySet<Subscriber>,
): void {
  const removal = toLiveChange(change, undefined);
  for (const subscriber of formerAudience)
    if (!audience.has(subscriber)) appendTo(pages, subscriber, removal);
}

/** One organization's sockets in this process, indexed by topic. A fan-out costs no query. */
export class OrgFeed {
  readonly subscribers = new Set<Subscriber>();
  readonly #subscribersByUserId = new Map<string, Subscriber[]>();
  readonly #subscribersByTopic = new Map<Topic, Set<Subscriber>>();
  readonly #sendScheduler = new SendScheduler();

  constructor(public head: Head) {}

  listUserSubscribers(userId: string): Subscriber[] {
    return this.#subscribersByUserId.get(userId) ?? [];
  }

  addSubscriber(subscriber: Subscriber): void {
    this.subscribers.add(subscriber);
    appendTo(this.#subscribersByUserId, subscriber.claims.userId, subscriber);
  }

  removeSubscriber(subscriber: Subscriber): void {
    const { userId } = subscriber.claims;
    const remaining = this.listUserSubscribers(userId).filter((other) => other !== subscriber);
    if (remaining.length > 0) this.#subscribersByUserId.set(userId, remaining);
    else this.#subscribersByUserId.delete(userId);
    this.subscribers.delete(subscriber);
    subscriber.dispose();
  }

  reindexSubscriber(subscriber: Subscriber, previousViewer: Viewer | null): void {
    for (const topic of previousViewer ? getViewerTopics(previousViewer) : []) {
      const subscribers = this.#subscribersByTopic.get(topic);
      subscribers?.delete(subscriber);
      if (subscribers?.size === 0) this.#subscribersByTopic.delete(topic);
    }
    for (const topic of subscriber.viewer ? getViewerTopics(subscriber.viewer) : []) {
      this.#subscribersByTopic.set(topic, (this.#subscribersByTopic.get(topic) ?? new Set()).add(subscriber));
    }
  }

  scheduleSend(subscriber: Subscriber): void {
    if (subscriber.canSend) this.#sendScheduler.send([subscriber]);
  }

  isAt(head: Head): boolean {
    return head.seq === this.head.seq && head.mark === this.head.mark;
  }

  /** `entry` must start at the feed's current head. */
  publish({ head, changes, accessUserIds }: LogEntry): void {
    this.head = head;
    // First, so that a demoted or signed-out user sees nothing of this entry under their old topics.
    for (const userId of accessUserIds) {
      for (const subscriber of this.listUserSubscribers(userId)) void subscriber.catchUp();
    }
    const pages: Pages = new Map();
    for (const change of changes) {
      const audience = this.#findSubscribers(change.topics);
      addRecordToPages(pages, change, audience);
      if (change.lostTopics.length > 0)
        addRemovalToPages(pages, change, this.#findSubscribers(change.lostTopics), audience);
    }
    for (const [subscriber, page] of pages) {
      subscriber.addChanges(page, head);
      if (page.some(({ isCritical }) => isCritical)) subscriber.sendNextPage(CRITICAL_PAGE_LENGTH);
    }
    this.#sendScheduler.send([...pages.keys()]);
  }

  /** Jumps to `head` and lets every socket read what it missed from its own cursor. */
  restartAt(head: Head): void {
    this.head = head;
    for (const subscriber of this.subscribers) void subscriber.catchUp();
  }

  sendSignal(signal: string, signalItems: SignalItem[]): void {
    const itemsBySubscriber = new Map<Subscriber, unknown[]>();
    for (const { topics, item } of signalItems) {
      for (const subscriber of this.#findSubscribers(topics)) {
        if (subscriber.wantsSignals) appendTo(itemsBySubscriber, subscriber, item);
      }
    }
    for (const [subscriber, items] of itemsBySubscriber) {
      subscriber.send(JSON.stringify({ signal, items } satisfies LiveSignal));
    }
  }

  #findSubscribers(topics: Topic[]): ReadonlySet<Subscriber> {
    const [first = NO_SUBSCRIBERS, ...others] = compact(
      topics.map((topic) => this.#subscribersByTopic.get(topic)),
    );
    return others.length === 0
      ? first
      : new Set([first, ...others].flatMap((subscribers) => [...subscribers]));
  }
}
