import { createHash } from 'node:crypto';
import { getViewerTopics } from '@safety/core/topics';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import type { Head } from './change-log';

/** The position in a first sync, which walks the viewer's topics in order, newest record first. */
export interface BackfillPosition {
  /** The head when the first sync began. Later changes arrive through `Cursor.seq`. */
  startSeq: number;
  topicIndex: number;
  beforeSeq: number;
  /** If set, the client holds all but these of the viewer's topics, and `topicIndex` counts within them. */
  addedTopicIndexes?: number[];
}

export interface Cursor {
  /** Every change up to this sequence number has been delivered or is covered by `backfill`. */
  seq: number;
  head: Head;
  topicsHash: string;
  backfill: BackfillPosition | null;
}

/** More would not fit in a cursor. */
export const MAX_ADDED_TOPICS = 16;

const CURSOR_PATTERN =
  /^(\d{1,15})\.(\d{1,15})\.(\w+)\.(\w+)(?:\.(\d{1,15})\.(\d{1,6})\.(\d{1,15})(?:\.([\d_]+))?)?$/;

/** A cursor stays valid only while this is the same, or differs only by added teams. */
export function hashTopics(viewer: Viewer): string {
  return createHash('sha256')
    .update(compact([...getViewerTopics(viewer), viewer.syncGeneration, viewer.lostPhone]).join())
    .digest('hex')
    .slice(0, 12);
}

export function encodeCursor({ seq, head, topicsHash, backfill }: Cursor): string {
  const position = `${seq}.${head.seq}.${head.mark}.${topicsHash}`;
  if (!backfill) return position;
  const { startSeq, topicIndex, beforeSeq, addedTopicIndexes } = backfill;
  return compact([`${position}.${startSeq}.${topicIndex}.${beforeSeq}`, addedTopicIndexes?.join('_')]).join(
    '.',
  );
}

/** Returns null for text that this server did not produce. */
export function decodeCursor(text: string): Cursor | null {
  const [, seq, headSeq, mark, topicsHash, startSeq, topicIndex, beforeSeq, addedIndexes] =
    CURSOR_PATTERN.exec(text) ?? [];
  if (!mark || !topicsHash) return null;
  return {
    seq: Number(seq),
    head: { seq: Number(headSeq), mark },
    topicsHash,
    backfill: startSeq
      ? {
          startSeq: Number(startSeq),
          topicIndex: Number(topicIndex),
          beforeSeq: Number(beforeSeq),
          addedTopicIndexes: addedIndexes?.split('_').map(Number),
        }
      : null,
  };
}
