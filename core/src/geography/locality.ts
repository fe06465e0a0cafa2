import { getTranslator, type Language } from '../i18n';
import { directionLabels, geographyMessages } from './messages';
import type { Locality } from './position';

/** "4 km NE of Goma", or "In Goma" within 1 km of its center. */
export function formatLocality({ town, distanceKm, direction }: Locality, language: Language): string {
  const t = getTranslator(language);
  if (distanceKm < 1) return t(geographyMessages.inTown, { town });
  return t(geographyMessages.nearTown, {
    town,
    distanceKm: Math.round(distanceKm),
    direction: t(directionLabels[direction]),
  });
}
