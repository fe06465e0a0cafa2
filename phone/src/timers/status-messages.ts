import { defineMessages } from '@safety/core/i18n';

export const STATUS_TITLES = defineMessages({
  startUnsent: {
    en: 'Timer not sent: nobody is watching yet',
    fr: 'Minuteur non envoyé : personne ne veille encore',
    es: 'Temporizador sin enviar: nadie vigila aún',
    ar: 'لم يُرسل المؤقت: لا أحد يراقب بعد',
  },
  extensionUnsent: {
    en: 'Extension not sent yet',
    fr: 'Prolongation pas encore envoyée',
    es: 'Ampliación aún sin enviar',
    ar: 'لم يُرسل التمديد بعد',
  },
  shorteningUnsent: {
    en: 'Shorter interval not sent yet',
    fr: 'Intervalle raccourci pas encore envoyé',
    es: 'Intervalo acortado aún sin enviar',
    ar: 'لم تُرسل الفترة الأقصر بعد',
  },
  checkInUnsent: {
    en: 'Check-in not sent yet',
    fr: 'Pointage pas encore envoyé',
    es: 'Confirmación aún sin enviar',
    ar: 'لم يُرسل تأكيد السلامة بعد',
  },
  cancelUnsent: {
    en: 'Cancellation not sent yet',
    fr: 'Annulation pas encore envoyée',
    es: 'Cancelación aún sin enviar',
    ar: 'لم يُرسل الإلغاء بعد',
  },
  running: {
    en: 'The server is watching this timer',
    fr: 'Le serveur surveille ce minuteur',
    es: 'El servidor vigila este temporizador',
    ar: 'الخادم يراقب هذا المؤقت',
  },
  due: { en: 'Check in now', fr: 'Pointez maintenant', es: 'Confirme ahora', ar: 'أكّد سلامتك الآن' },
  resumed: {
    en: 'Your team closed your missed check-in. Check-ins go on',
    fr: 'Votre équipe a clos votre pointage manqué. Les pointages continuent',
    es: 'Su equipo cerró su confirmación omitida. Las confirmaciones continúan',
    ar: 'أغلق فريقك إنذار التأكيد الفائت. تستمر تأكيدات السلامة',
  },
  runningWithAlarm: {
    en: 'Timer running, but your alarm is still open',
    fr: 'Minuteur en cours, mais votre alarme reste ouverte',
    es: 'Temporizador en marcha, pero su alarma sigue abierta',
    ar: 'المؤقت يعمل، لكن إنذارك ما زال مفتوحًا',
  },
  endedWithAlarm: {
    en: 'Timer ended, but not your alarm',
    fr: 'Minuteur terminé, mais pas votre alarme',
    es: 'Terminó el temporizador, pero no su alarma',
    ar: 'انتهى المؤقت، لكن إنذارك لم ينتهِ',
  },
  overdue: {
    en: 'Your check-in is overdue',
    fr: 'Votre pointage est en retard',
    es: 'Su confirmación está atrasada',
    ar: 'تأخر تأكيد سلامتك',
  },
  missed: {
    en: 'You missed your check-in',
    fr: 'Vous avez manqué votre pointage',
    es: 'No confirmó a tiempo',
    ar: 'فاتك موعد تأكيد السلامة',
  },
  checkedIn: {
    en: 'Checked in',
    fr: 'Pointage enregistré',
    es: 'Confirmación registrada',
    ar: 'تم تأكيد السلامة',
  },
  cancelled: {
    en: 'Timer cancelled',
    fr: 'Minuteur annulé',
    es: 'Temporizador cancelado',
    ar: 'تم إلغاء المؤقت',
  },
  closedByOther: {
    en: '{name} closed your missed timer',
    fr: '{name} a clos votre minuteur manqué',
    es: '{name} cerró su temporizador vencido',
    ar: 'تم إغلاق مؤقتك الفائت من قِبل {name}',
  },
});

export const statusHints = defineMessages({
  retrying: {
    en: 'The app keeps trying to reach the server.',
    fr: 'L’application essaie toujours de joindre le serveur.',
    es: 'La aplicación sigue intentando llegar al servidor.',
    ar: 'يواصل التطبيق محاولة الوصول إلى الخادم.',
  },
  notAlertedSooner: {
    en: 'Unless it gets through, nobody is alerted before {time}.',
    fr: 'Si l’envoi n’aboutit pas, personne ne sera alerté avant {time}.',
    es: 'Si no llega, no se alertará a nadie antes de las {time}.',
    ar: 'إن لم تصل فلن يُنبَّه أحد قبل {time}.',
  },
  stillAlerted: {
    en: 'Your team will still be alerted at {time} unless it gets through.',
    fr: 'Votre équipe sera tout de même alertée à {time} si l’envoi n’aboutit pas.',
    es: 'Se alertará igualmente a su equipo a las {time} si no llega.',
    ar: 'سيتم تنبيه فريقك عند {time} ما لم يصل.',
  },
  alarmContinues: {
    en: 'The alarm was due at {time}, and continues until the server hears from you.',
    fr: 'L’alerte était prévue à {time} et continue tant que le serveur est sans nouvelles de vous.',
    es: 'La alarma estaba prevista a las {time} y sigue hasta que el servidor sepa de usted.',
    ar: 'كان موعد الإنذار {time}، ويستمر حتى يصل ردك إلى الخادم.',
  },
  running: {
    en: 'Without a check-in, the alarm is raised at {time}, even if this phone is off.',
    fr: 'Sans pointage, l’alerte part à {time}, même si ce téléphone est éteint.',
    es: 'Sin confirmación, la alarma salta a las {time}, aunque este teléfono esté apagado.',
    ar: 'دون تأكيد، يُطلق الإنذار عند {time} حتى لو كان هذا الهاتف مطفأً.',
  },
  due: {
    en: 'Your team will be alerted at {time}.',
    fr: 'Votre équipe sera alertée à {time}.',
    es: 'Se alertará a su equipo a las {time}.',
    ar: 'سيتم تنبيه فريقك عند {time}.',
  },
  missed: {
    en: 'If you are safe, check in to end this alarm.',
    fr: 'Si tout va bien, pointez pour lever l’alerte.',
    es: 'Si está a salvo, confirme para poner fin a la alerta.',
    ar: 'إذا كنت بأمان فأكّد سلامتك لإنهاء الإنذار.',
  },
  ended: {
    en: 'Ended at {time}. No timer is running.',
    fr: 'Terminé à {time}. Aucun minuteur en cours.',
    es: 'Terminó a las {time}. No hay ningún temporizador en marcha.',
    ar: 'انتهى عند {time}. لا يوجد مؤقت قيد التشغيل.',
  },
});
