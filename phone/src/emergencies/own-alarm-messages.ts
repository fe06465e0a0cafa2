import { defineMessages } from '@safety/core/i18n';

export const STATUS_TITLES = defineMessages({
  unsent: { en: 'Not sent yet', fr: 'Pas encore envoyé', es: 'Aún sin enviar', ar: 'لم يتم الإرسال بعد' },
  nobodyAlerted: {
    en: 'Nobody could be alerted',
    fr: 'Personne n’a pu être alerté',
    es: 'No se pudo alertar a nadie',
    ar: 'تعذّر تنبيه أي شخص',
  },
  notified: {
    en: 'Responders notified',
    fr: 'Intervenants prévenus',
    es: 'Personal de respuesta avisado',
    ar: 'تم إبلاغ المستجيبين',
  },
  reached: {
    en: 'Reached a responder’s device',
    fr: 'Reçu sur l’appareil d’un intervenant',
    es: 'Llegó a un dispositivo del personal de respuesta',
    ar: 'وصل إلى جهاز أحد المستجيبين',
  },
  acknowledged: {
    en: 'Acknowledged by {name}',
    fr: 'Pris en charge par {name}',
    es: 'Atendido por {name}',
    ar: 'تم الاستلام من قِبل {name}',
  },
});

/** For a missed timer that has not gone beyond the managers. */
export const MANAGER_STATUS_TITLES = defineMessages({
  ...STATUS_TITLES,
  notified: {
    en: 'Your managers were notified',
    fr: 'Vos responsables sont prévenus',
    es: 'Se avisó a sus responsables',
    ar: 'تم إبلاغ مديريك',
  },
  reached: {
    en: 'Reached a manager’s device',
    fr: 'Reçu sur l’appareil d’un responsable',
    es: 'Llegó al dispositivo de un responsable',
    ar: 'وصل إلى جهاز أحد المديرين',
  },
});

export const messages = defineMessages({
  unsentHint: {
    en: 'Nobody knows yet. The app keeps trying. Send an SMS or call.',
    fr: 'Personne n’est encore au courant. L’application réessaie. Envoyez un SMS ou appelez.',
    es: 'Nadie lo sabe aún. La aplicación sigue intentándolo. Envíe un SMS o llame.',
    ar: 'لا أحد يعلم بعد. يواصل التطبيق المحاولة. أرسل رسالة نصية أو اتصل.',
  },
  nobodyAlertedHint: {
    en: 'Your organization has nobody else to alert. Send an SMS or call.',
    fr: 'Votre organisation n’a personne d’autre à alerter. Envoyez un SMS ou appelez.',
    es: 'Su organización no tiene a nadie más a quien alertar. Envíe un SMS o llame.',
    ar: 'لا يوجد في مؤسستك شخص آخر لتنبيهه. أرسل رسالة نصية أو اتصل.',
  },
  notReached: {
    en: 'No device has confirmed yet',
    fr: 'Aucun appareil n’a encore confirmé',
    es: 'Ningún dispositivo ha confirmado aún',
    ar: 'لم يؤكد أي جهاز الوصول بعد',
  },
  notAcknowledged: {
    en: 'Nobody has answered yet',
    fr: 'Personne n’a encore répondu',
    es: 'Nadie ha respondido aún',
    ar: 'لم يرد أحد بعد',
  },
  notAcknowledgedAgain: {
    en: 'Waiting for someone to answer again',
    fr: 'En attente d’une nouvelle réponse',
    es: 'A la espera de que alguien responda de nuevo',
    ar: 'بانتظار أن يرد أحد من جديد',
  },
  repeatHint: {
    en: 'The alert repeats every minute.',
    fr: 'L’alerte se répète chaque minute.',
    es: 'La alerta se repite cada minuto.',
    ar: 'يتكرر التنبيه كل دقيقة.',
  },
  offline: {
    en: 'Offline: this status may be out of date',
    fr: 'Hors ligne : cet état peut être dépassé',
    es: 'Sin conexión: este estado puede no estar al día',
    ar: 'غير متصل: قد تكون هذه الحالة قديمة',
  },
  emergencyNumber: {
    en: 'Emergency number',
    fr: 'Numéro d’urgence',
    es: 'Número de emergencia',
    ar: 'رقم الطوارئ',
  },
  sendSms: { en: 'Send SMS', fr: 'Envoyer un SMS', es: 'Enviar SMS', ar: 'إرسال رسالة' },
  noNumber: {
    en: 'Your organization has no emergency number',
    fr: 'Votre organisation n’a pas de numéro d’urgence',
    es: 'Su organización no tiene número de emergencia',
    ar: 'ليس لدى مؤسستك رقم طوارئ',
  },
  noNumberHint: {
    en: 'Call a colleague or, if you are in danger, the local emergency services.',
    fr: 'Appelez un collègue ou, en cas de danger, les secours locaux.',
    es: 'Llame a un colega o, si está en peligro, a los servicios de emergencia locales.',
    ar: 'اتصل بزميل، أو بخدمات الطوارئ المحلية إن كنت في خطر.',
  },
  coverTitle: {
    en: 'Who would be alerted',
    fr: 'Qui serait alerté',
    es: 'A quién se alertaría',
    ar: 'من سيتم تنبيهه',
  },
  afterDue: {
    en: '{duration} after it is due',
    fr: '{duration} après l’échéance',
    es: '{duration} después del vencimiento',
    ar: 'بعد {duration} من الموعد',
  },
  reachable: { en: 'Reachable', fr: 'Joignable', es: 'Localizable', ar: 'يمكن الوصول' },
  partlyReachable: {
    en: '{count} of {total} reachable',
    fr: '{count} sur {total} joignables',
    es: '{count} de {total} localizables',
    ar: 'يمكن الوصول إلى {count} من {total}',
  },
  unreachable: {
    en: 'No working device',
    fr: 'Aucun appareil joignable',
    es: 'Sin dispositivo operativo',
    ar: 'لا يوجد جهاز يعمل',
  },
  coverUnknown: {
    en: 'Can’t check who can be reached right now.',
    fr: 'Impossible de vérifier qui est joignable pour le moment.',
    es: 'Ahora no se puede comprobar quién está localizable.',
    ar: 'لا يمكن التحقق ممن يمكن الوصول إليه الآن.',
  },
  nobodyReachable: {
    en: 'Nobody can be reached right now',
    fr: 'Personne n’est joignable pour le moment',
    es: 'Ahora mismo no hay nadie localizable',
    ar: 'لا يمكن الوصول إلى أحد حاليًا',
  },
  nobodyReachableHint: {
    en: 'An alarm could go unnoticed. Tell your admin, and call or text if you need help.',
    fr: 'Une alerte pourrait passer inaperçue. Prévenez votre administrateur, et appelez ou envoyez un SMS en cas de besoin.',
    es: 'Una alarma podría pasar inadvertida. Avise a su administrador, y llame o escriba si necesita ayuda.',
    ar: 'قد لا يلاحظ أحد الإنذار. أبلغ المسؤول، واتصل أو أرسل رسالة إن احتجت إلى مساعدة.',
  },
  firstStepUnreachable: {
    en: '{names} can’t be reached right now',
    fr: 'Impossible de joindre {names} pour le moment',
    es: 'Ahora no se puede localizar a {names}',
    ar: 'لا يمكن الوصول إلى {names} حاليًا',
  },
  firstStepUnreachableHint: {
    en: 'An alarm would take {duration} longer to reach someone.',
    fr: 'Une alerte mettrait {duration} de plus à atteindre quelqu’un.',
    es: 'Una alarma tardaría {duration} más en llegar a alguien.',
    ar: 'سيتأخر وصول الإنذار إلى أحد بمقدار {duration}.',
  },
});
