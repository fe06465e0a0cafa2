import type { Language } from '../i18n';
import { createDisplayTranslator } from '../text-direction';
import { directionLabels, geographyMessages } from './messages';
import type { Locality } from './position';

/** "4 km NE of Goma", or "In Goma" within 1 km of its center. In Arabic the town's name is isolated. */
export function formatLocality({ town, distanceKm, direction }: Locality, language: Language): string {
  const t = createDisplayTranslator(language);
  if (distanceKm < 1) return t(geographyMessages.inTown, { town });
  return t(geographyMessages.nearTown, {
    town,
    distanceKm: Math.round(distanceKm),
    direction: t(directionLabels[direction]),
  });
}
