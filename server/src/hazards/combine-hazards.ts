import { compact, isEqual, orderBy, pick } from 'es-toolkit';
import { createEnclosingRing, fitArea } from './area';
import { buildHazardText, type Hazard } from './hazard';

const EXTENT_FIELDS = ['lat', 'lng', 'area'] as const;

/** Joins the simultaneous parts of one warning. The most severe part gives the title and the pin. */
export function combineHazards(hazards: Hazard[]): Hazard | null {
  const sorted = orderBy(hazards, ['severity'], ['desc']);
  const [primary] = sorted;
  if (!primary || sorted.length === 1) return primary ?? null;

  const hasOneExtent = sorted.every((hazard) =>
    isEqual(pick(hazard, EXTENT_FIELDS), pick(primary, EXTENT_FIELDS)),
  );
  const rings = sorted.flatMap((hazard) => hazard.area ?? [createEnclosingRing(hazard, 0)]);
  const paragraphs = sorted.flatMap(({ title, notes }) => [
    title !== primary.title && title,
    ...notes.split('\n\n'),
  ]);
  const endTimes = compact(sorted.map(({ inForceUntil }) => inForceUntil));
  return {
    ...primary,
    ...buildHazardText(primary.title, paragraphs),
    area: hasOneExtent ? primary.area : (fitArea(rings)?.area ?? primary.area),
    inForceUntil: endTimes.sort().at(-1) ?? null,
  };
}
