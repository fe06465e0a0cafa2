import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  running: {
    en: 'Your timer is running. Check in within {duration}.',
    fr: 'Votre minuteur tourne. Confirmez avant {duration}.',
    es: 'Su temporizador sigue en marcha. Confirme antes de {duration}.',
    ar: 'مؤقتك يعمل. أكّد سلامتك خلال {duration}.',
  },
  overdue: {
    en: 'Your timer is still overdue. Check in now.',
    fr: 'Votre minuteur est toujours échu. Confirmez maintenant.',
    es: 'Su temporizador sigue vencido. Confirme ahora.',
    ar: 'ما زال مؤقتك متأخرًا. أكّد سلامتك الآن.',
  },
  ended: {
    en: 'Your timer has ended. Nobody is watching it now.',
    fr: 'Votre minuteur est terminé. Plus personne ne le surveille.',
    es: 'Su temporizador ha terminado. Ya nadie lo vigila.',
    ar: 'انتهى مؤقتك. لا أحد يراقبه الآن.',
  },
  instructions: {
    en: 'Text OK to check in, or END to finish{hasPins, select, true {, followed by your PIN} other {}}.',
    fr: 'Envoyez OK pour confirmer, ou END pour terminer{hasPins, select, true {, suivi de votre PIN} other {}}.',
    es: 'Escriba OK para confirmar, o END para terminar{hasPins, select, true {, seguido de su PIN} other {}}.',
    ar: 'أرسل OK للتأكيد، أو END للإنهاء{hasPins, select, true {، متبوعًا برمز PIN} other {}}.',
  },
  noTimer: {
    en: 'You have no timer running.',
    fr: 'Aucun minuteur en cours.',
    es: 'No tiene un temporizador en marcha.',
    ar: 'ليس لديك مؤقت يعمل.',
  },
  startUsage: {
    en: 'No timer was started. Text START, {min} to {max} minutes and a short task, such as: START 60 site visit',
    fr: 'Aucun minuteur lancé. Envoyez START, de {min} à {max} minutes et une courte mission, par exemple : START 60 visite',
    es: 'No se inició el temporizador. Escriba START, de {min} a {max} minutos y una tarea breve, como: START 60 visita',
    ar: 'لم يبدأ أي مؤقت. أرسل START ثم من {min} إلى {max} دقيقة ثم مهمة قصيرة، مثل: START 60 زيارة',
  },
  unnamedTask: { en: 'Started by text', fr: 'Lancé par SMS', es: 'Iniciado por SMS', ar: 'بدأ برسالة نصية' },
});
