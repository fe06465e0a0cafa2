import { sortBy } from 'es-toolkit';

/** Includes `start` and excludes `end`, both in milliseconds since the Unix epoch. */
export interface Interval {
  start: number;
  end: number;
}

const isNotEmpty = ({ start, end }: Interval): boolean => start < end;

/** The same instants as disjoint intervals, in order. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of sortBy(intervals.filter(isNotEmpty), ['start'])) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** The parts of `items` that lie inside the disjoint intervals `bounds`. */
export function intersectIntervals<Item extends Interval>(items: Item[], bounds: Interval[]): Item[] {
  return items.flatMap((item) =>
    bounds
      .filter(({ start, end }) => start < item.end && item.start < end)
      .map(({ start, end }) => ({
        ...item,
        start: Math.max(item.start, start),
        end: Math.min(item.end, end),
      }))
      .filter(isNotEmpty),
  );
}

/** The parts of `items` that lie outside every interval of `removed`. */
export function subtractIntervals<Item extends Interval>(items: Item[], removed: Interval[]): Item[] {
  const merged = mergeIntervals(removed);
  const complement = [...merged, { start: Infinity }].map(({ start }, index) => ({
    start: merged[index - 1]?.end ?? -Infinity,
    end: start,
  }));
  return intersectIntervals(items, complement);
}
