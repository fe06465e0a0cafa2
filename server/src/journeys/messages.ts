import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  next: {
    en: 'Your journey is watched. Next: {name}, within {duration}.',
    fr: 'Votre trajet est surveillé. Prochaine étape : {name}, avant {duration}.',
    es: 'Su viaje está vigilado. Siguiente: {name}, antes de {duration}.',
    ar: 'رحلتك تحت المراقبة. التالية: {name} خلال {duration}.',
  },
  overdue: {
    en: 'Your journey is overdue at {name}. Check in or report a delay now.',
    fr: 'Votre trajet est en retard à {name}. Pointez ou signalez un retard.',
    es: 'Su viaje lleva retraso en {name}. Confirme o avise de un retraso.',
    ar: 'تأخرت رحلتك عن {name}. أكّد وصولك أو أبلغ عن تأخير الآن.',
  },
  planned: {
    en: 'Your journey has not started. Nobody is watching it yet.',
    fr: 'Votre trajet n’a pas commencé. Personne ne le surveille encore.',
    es: 'Su viaje no ha comenzado. Nadie lo vigila aún.',
    ar: 'لم تبدأ رحلتك. لا أحد يراقبها بعد.',
  },
  checkedIn: {
    en: 'Checked in at {name}.',
    fr: 'Pointage à {name}.',
    es: 'Llegada a {name} confirmada.',
    ar: 'تم تأكيد الوصول إلى {name}.',
  },
  noJourney: {
    en: 'You have no journey under way.',
    fr: 'Aucun trajet en cours.',
    es: 'No tiene un viaje en curso.',
    ar: 'ليست لديك رحلة جارية.',
  },
  notCheckedIn: {
    en: 'No waypoint was checked in.',
    fr: 'Aucune étape n’a été pointée.',
    es: 'No se confirmó ninguna parada.',
    ar: 'لم يتم تأكيد أي محطة.',
  },
  delayUsage: {
    en: 'No delay was recorded. Text DELAY and the minutes, such as: DELAY 30',
    fr: 'Aucun retard enregistré. Envoyez RETARD et les minutes, par exemple : RETARD 30',
    es: 'No se registró el retraso. Escriba RETRASO y los minutos, como: RETRASO 30',
    ar: 'لم يُسجَّل أي تأخير. أرسل DELAY ثم الدقائق، مثل: DELAY 30',
  },
  travellers: {
    en: 'Travelling: {names}',
    fr: 'Voyageurs : {names}',
    es: 'Viajan: {names}',
    ar: 'المسافرون: {names}',
  },
  lastWaypoint: {
    en: 'Last check-in: {name}, {age}',
    fr: 'Dernier pointage : {name}, {age}',
    es: 'Última confirmación: {name}, {age}',
    ar: 'آخر تأكيد: {name}، {age}',
  },
  nextWaypoint: {
    en: 'Heading for {name}',
    fr: 'En route vers {name}',
    es: 'Rumbo a {name}',
    ar: 'متجهون إلى {name}',
  },
});
