import { defineMessages } from '../i18n';

export const KIND_NAMES = defineMessages({
  sos: { en: 'SOS', fr: 'SOS', es: 'SOS', ar: 'استغاثة' },
  timer: {
    en: 'Missed check-in',
    fr: 'Pointage manqué',
    es: 'Confirmación no recibida',
    ar: 'تأكيد سلامة فائت',
  },
  help: { en: 'Needs help', fr: 'Besoin d’aide', es: 'Necesita ayuda', ar: 'بحاجة إلى مساعدة' },
  duress: {
    en: 'Duress: do not call',
    fr: 'Contrainte : ne pas appeler',
    es: 'Coacción: no llamar',
    ar: 'إكراه: لا تتصل',
  },
});

export const OUTCOME_NAMES = defineMessages({
  safe: { en: 'Safe', fr: 'En sécurité', es: 'A salvo', ar: 'بأمان' },
  confirmed_by_phone: {
    en: 'Confirmed by phone',
    fr: 'Confirmé par téléphone',
    es: 'Confirmado por teléfono',
    ar: 'تم التأكد هاتفيًا',
  },
  false_alarm: { en: 'False alarm', fr: 'Fausse alerte', es: 'Falsa alarma', ar: 'إنذار خاطئ' },
  assisted: { en: 'Assisted', fr: 'Assistance apportée', es: 'Asistencia prestada', ar: 'تمت المساعدة' },
  drill: { en: 'Drill', fr: 'Exercice', es: 'Simulacro', ar: 'تمرين' },
});

export const GROUP_NAMES = defineMessages({
  teamManagers: {
    en: 'Team managers',
    fr: 'Responsables d’équipe',
    es: 'Responsables del equipo',
    ar: 'مديرو الفريق',
  },
  teamResponders: {
    en: 'Team responders',
    fr: 'Intervenants de l’équipe',
    es: 'Personal de respuesta del equipo',
    ar: 'مستجيبو الفريق',
  },
  allResponders: {
    en: 'All responders',
    fr: 'Tous les intervenants',
    es: 'Todo el personal de respuesta',
    ar: 'جميع المستجيبين',
  },
  admins: { en: 'Admins', fr: 'Administrateurs', es: 'Administradores', ar: 'المسؤولون' },
});

/** Each takes the gap's `name`. */
export const GAP_DESCRIPTIONS = defineMessages({
  no_responder: {
    en: '{name} has no responder',
    fr: '{name} n’a aucun intervenant',
    es: '{name} no tiene personal de respuesta',
    ar: 'لا يوجد مستجيب لدى {name}',
  },
  unreachable_person: {
    en: '{name} has no working device',
    fr: '{name} n’a aucun appareil joignable',
    es: '{name} no tiene ningún dispositivo operativo',
    ar: 'لا يوجد جهاز يعمل لدى {name}',
  },
  team_without_responder: {
    en: 'Team “{name}” has no responder',
    fr: 'L’équipe « {name} » n’a aucun intervenant',
    es: 'El equipo «{name}» no tiene personal de respuesta',
    ar: 'فريق «{name}» بلا مستجيب',
  },
  team_without_manager: {
    en: 'Team “{name}” has no manager',
    fr: 'L’équipe « {name} » n’a aucun responsable',
    es: 'El equipo «{name}» no tiene responsable',
    ar: 'فريق «{name}» بلا مدير',
  },
  no_emergency_number: {
    en: '{name} has no emergency number',
    fr: '{name} n’a pas de numéro d’urgence',
    es: '{name} no tiene número de emergencia',
    ar: 'لا يوجد رقم طوارئ لدى {name}',
  },
  person_without_team: {
    en: '{name} is in no team',
    fr: '{name} ne fait partie d’aucune équipe',
    es: '{name} no está en ningún equipo',
    ar: '{name} خارج أي فريق',
  },
});

export const TIMELINE_MESSAGES = defineMessages({
  opened: {
    en: 'Emergency began',
    fr: 'Début de l’urgence',
    es: 'Inicio de la emergencia',
    ar: 'بدأت حالة الطوارئ',
  },
  alerted: {
    en: 'Alerted {names}',
    fr: 'Alerte envoyée à {names}',
    es: 'Se alertó a {names}',
    ar: 'تم تنبيه {names}',
  },
  delivery: {
    en: '{channel, select, push {Push} sms {SMS} email {Email} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { to {names}}}, attempt {attemptNumber}: {result, select, sent {sent} retrying {failed, will retry} other {failed}}',
    fr: '{channel, select, push {Notification} sms {SMS} email {E-mail} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { à {names}}}, tentative {attemptNumber} : {result, select, sent {réussie} retrying {échec, nouvel essai prévu} other {échec}}',
    es: '{channel, select, push {Notificación} sms {SMS} email {Correo} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { a {names}}}, intento {attemptNumber}: {result, select, sent {enviado} retrying {fallido, se reintentará} other {fallido}}',
    ar: '{channel, select, push {إشعار} sms {رسالة نصية} email {بريد إلكتروني} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { إلى {names}}}، المحاولة {attemptNumber}: {result, select, sent {تم الإرسال} retrying {فشلت وستُعاد} other {فشلت}}',
  },
  reached: {
    en: 'Reached the device of {names}',
    fr: 'Reçue sur l’appareil de {names}',
    es: 'Llegó al dispositivo de {names}',
    ar: 'وصل إلى جهاز {names}',
  },
  acknowledged: {
    en: 'Acknowledged by {names}',
    fr: 'Prise en charge par {names}',
    es: 'Atendida por {names}',
    ar: 'تم الاستلام من قِبل {names}',
  },
  reminded: {
    en: 'Reminded {names}',
    fr: 'Rappel envoyé à {names}',
    es: 'Recordatorio enviado a {names}',
    ar: 'تم تذكير {names}',
  },
  resumed: {
    en: 'Escalation resumed',
    fr: 'Reprise de l’escalade',
    es: 'Se reanudó el escalamiento',
    ar: 'استؤنف التصعيد',
  },
  escalated: {
    en: 'Escalated by {names}',
    fr: 'Escalade demandée par {names}',
    es: 'Escalada por {names}',
    ar: 'تم التصعيد من قِبل {names}',
  },
  note: { en: 'Note by {names}', fr: 'Note de {names}', es: 'Nota de {names}', ar: 'ملاحظة من {names}' },
  duress: {
    en: '{names} entered the duress PIN',
    fr: '{names} a saisi le code de contrainte',
    es: '{names} introdujo el PIN de coacción',
    ar: 'تم إدخال رمز الإكراه من قِبل {names}',
  },
  closed: {
    en: 'Closed by {names}',
    fr: 'Clôturée par {names}',
    es: 'Cerrada por {names}',
    ar: 'تم الإغلاق من قِبل {names}',
  },
});

export const messages = defineMessages({
  drillTitle: {
    en: 'Drill: {title}',
    fr: 'Exercice : {title}',
    es: 'Simulacro: {title}',
    ar: 'تمرين: {title}',
  },
  nameSeparator: { en: ', ', fr: ', ', es: ', ', ar: '، ' },
  moreNames: {
    en: '{names} and {count} more',
    fr: '{names} et {count} de plus',
    es: '{names} y {count} más',
    ar: '{names} و{count} آخرون',
  },
  unacknowledged: {
    en: 'Nobody has acknowledged yet',
    fr: 'Personne ne l’a encore prise en charge',
    es: 'Nadie la ha atendido todavía',
    ar: 'لم يستلمها أحد بعد',
  },
  superseded: {
    en: 'Continues as a duress alarm',
    fr: 'Se poursuit en alerte de contrainte',
    es: 'Continúa como alarma de coacción',
    ar: 'مستمرة كإنذار إكراه',
  },
});
