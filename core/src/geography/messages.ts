import { defineMessages } from '../i18n';

export const geographyMessages = defineMessages({
  atSea: { en: 'At sea', fr: 'En mer', es: 'En el mar', ar: 'في عرض البحر' },
  inTown: { en: 'In {town}', fr: 'À {town}', es: 'En {town}', ar: 'في {town}' },
  nearTown: {
    en: '{distanceKm, number} km {direction} of {town}',
    fr: '{distanceKm, number} km {direction} de {town}',
    es: '{distanceKm, number} km al {direction} de {town}',
    ar: '{distanceKm, number} كم {direction} {town}',
  },
});

export const directionLabels = defineMessages({
  N: { en: 'N', fr: 'au N', es: 'N', ar: 'شمال' },
  NE: { en: 'NE', fr: 'au NE', es: 'NE', ar: 'شمال شرق' },
  E: { en: 'E', fr: 'à l’E', es: 'E', ar: 'شرق' },
  SE: { en: 'SE', fr: 'au SE', es: 'SE', ar: 'جنوب شرق' },
  S: { en: 'S', fr: 'au S', es: 'S', ar: 'جنوب' },
  SW: { en: 'SW', fr: 'au SO', es: 'SO', ar: 'جنوب غرب' },
  W: { en: 'W', fr: 'à l’O', es: 'O', ar: 'غرب' },
  NW: { en: 'NW', fr: 'au NO', es: 'NO', ar: 'شمال غرب' },
});
