import { defineMessages } from '@safety/core/i18n';

export const STATUS_TITLES = defineMessages({
  planUnsent: {
    en: 'Plan not sent yet',
    fr: 'Plan pas encore envoyé',
    es: 'Plan aún sin enviar',
    ar: 'لم تُرسل الخطة بعد',
  },
  planned: {
    en: 'Not watched until you depart',
    fr: 'Aucune surveillance avant le départ',
    es: 'Sin vigilancia hasta que salga',
    ar: 'لا مراقبة قبل المغادرة',
  },
  departureUnsent: {
    en: 'Journey not sent: nobody is watching yet',
    fr: 'Trajet non envoyé : personne ne veille encore',
    es: 'Viaje sin enviar: nadie vigila aún',
    ar: 'لم تُرسل الرحلة: لا أحد يراقب بعد',
  },
  reportUnsent: {
    en: 'Journey report not sent yet',
    fr: 'Point de trajet pas encore envoyé',
    es: 'Aviso del viaje aún sin enviar',
    ar: 'لم يُرسل بلاغ الرحلة بعد',
  },
  watched: {
    en: 'The server is watching this journey',
    fr: 'Le serveur surveille ce trajet',
    es: 'El servidor vigila este viaje',
    ar: 'الخادم يراقب هذه الرحلة',
  },
  resumed: {
    en: '{name} closed your alarm. The journey is still watched',
    fr: '{name} a clos votre alarme. Le trajet reste surveillé',
    es: '{name} cerró su alarma. El viaje sigue vigilado',
    ar: 'أغلق {name} إنذارك. ما زالت الرحلة تحت المراقبة',
  },
  watchedWithAlarm: {
    en: 'Journey watched, but its alarm is still open',
    fr: 'Trajet surveillé, mais son alarme reste ouverte',
    es: 'Viaje vigilado, pero su alarma sigue abierta',
    ar: 'الرحلة تحت المراقبة، لكن إنذارها ما زال مفتوحًا',
  },
  due: {
    en: 'Check in or report a delay now',
    fr: 'Pointez ou signalez un retard maintenant',
    es: 'Confirme o avise de un retraso ahora',
    ar: 'أكّد وصولك أو أبلغ عن تأخير الآن',
  },
  overdue: {
    en: 'Your journey is overdue',
    fr: 'Votre trajet est en retard',
    es: 'Su viaje lleva retraso',
    ar: 'تأخرت رحلتك',
  },
  missed: {
    en: 'You missed a waypoint',
    fr: 'Vous avez manqué une étape',
    es: 'No confirmó una parada',
    ar: 'فاتك موعد إحدى المحطات',
  },
  endedWithAlarm: {
    en: 'Journey ended, but not its alarm',
    fr: 'Trajet terminé, mais pas son alarme',
    es: 'Terminó el viaje, pero no su alarma',
    ar: 'انتهت الرحلة، لكن إنذارها لم ينتهِ',
  },
  ended: {
    en: 'This journey has ended',
    fr: 'Ce trajet est terminé',
    es: 'Este viaje ha terminado',
    ar: 'انتهت هذه الرحلة',
  },
});

export const journeyHints = defineMessages({
  planned: {
    en: 'Tap Depart when you leave.',
    fr: 'Touchez Partir au moment du départ.',
    es: 'Toque Salir cuando se ponga en marcha.',
    ar: 'اضغط «مغادرة» عند الانطلاق.',
  },
  missed: {
    en: 'If you are all safe, check in or report a delay.',
    fr: 'Si tout le monde va bien, pointez ou signalez un retard.',
    es: 'Si todos están a salvo, confirme o avise de un retraso.',
    ar: 'إن كنتم جميعًا بأمان فأكّد الوصول أو أبلغ عن تأخير.',
  },
});
