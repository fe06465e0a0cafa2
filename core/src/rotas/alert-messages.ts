import { defineMessages } from '../i18n';

export const dutyAlertMessages = defineMessages({
  startedTitle: {
    en: 'Your shift has started',
    fr: 'Votre astreinte a commencé',
    es: 'Su guardia ha empezado',
    ar: 'بدأت مناوبتك',
  },
  endedTitle: {
    en: 'Your shift has ended',
    fr: 'Votre astreinte est terminée',
    es: 'Su guardia ha terminado',
    ar: 'انتهت مناوبتك',
  },
  relieved: {
    en: '{rotaName}: someone else is on duty. Emergencies that you hold stay yours.',
    fr: '{rotaName} : une autre personne est d’astreinte. Vous gardez les urgences que vous avez prises en charge.',
    es: '{rotaName}: otra persona está de guardia. Las emergencias que ya atiende siguen a su cargo.',
    ar: '{rotaName}: تولّى شخص آخر المناوبة. تبقى حالات الطوارئ التي تتولاها في عهدتك.',
  },
  unrelieved: {
    en: '{rotaName}: nobody has taken over. Emergencies that you hold stay yours.',
    fr: '{rotaName} : personne n’a pris le relais. Vous gardez les urgences que vous avez prises en charge.',
    es: '{rotaName}: nadie le ha relevado. Las emergencias que ya atiende siguen a su cargo.',
    ar: '{rotaName}: لم يتولَّ أحد المناوبة. تبقى حالات الطوارئ التي تتولاها في عهدتك.',
  },
});
