import { defineMessages } from '../i18n';

export const KIND_NAMES = defineMessages({
  wrong_pins: { en: 'Wrong PINs', fr: 'Codes erronés', es: 'PIN incorrectos', ar: 'رموز خاطئة' },
  staff: {
    en: 'Opened by staff',
    fr: 'Ouverte par l’équipe',
    es: 'Abierta por el personal',
    ar: 'فتحها أحد الموظفين',
  },
  sos: { en: 'SOS', fr: 'SOS', es: 'SOS', ar: 'استغاثة' },
  timer: {
    en: 'Missed check-in',
    fr: 'Pointage manqué',
    es: 'Confirmación no recibida',
    ar: 'تأكيد سلامة فائت',
  },
  journey: { en: 'Journey overdue', fr: 'Trajet en retard', es: 'Viaje con retraso', ar: 'رحلة متأخرة' },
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
  injured: { en: 'Injured', fr: 'Personne blessée', es: 'Persona herida', ar: 'إصابة' },
  died: { en: 'Died', fr: 'Personne décédée', es: 'Persona fallecida', ar: 'وفاة' },
  handed_over: {
    en: 'Handed over',
    fr: 'Transmise à un tiers',
    es: 'Transferida a terceros',
    ar: 'أُحيلت إلى جهة أخرى',
  },
});

export const GROUP_NAMES = defineMessages({
  onDuty: { en: 'On duty', fr: 'D’astreinte', es: 'De guardia', ar: 'المناوب' },
  named: {
    en: 'Named for the team',
    fr: 'Personne désignée pour l’équipe',
    es: 'Persona designada para el equipo',
    ar: 'مكلَّف بالفريق',
  },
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

export const TIMELINE_MESSAGES = defineMessages({
  cause_opened: {
    en: 'Added: {cause}',
    fr: 'Ajout : {cause}',
    es: 'Se añadió: {cause}',
    ar: 'أُضيف: {cause}',
  },
  cause_ended: {
    en: 'Ended by {names}: {cause}',
    fr: 'Levée par {names} : {cause}',
    es: 'Finalizada por {names}: {cause}',
    ar: 'أنهاه {names}: {cause}',
  },
  withdrawn: {
    en: 'No longer with {names}',
    fr: 'N’est plus confiée à {names}',
    es: 'Ya no está a cargo de {names}',
    ar: 'لم تعد لدى {names}',
  },
  tracker_sos: {
    en: 'SOS sent from a tracker',
    fr: 'SOS envoyé depuis une balise',
    es: 'SOS enviado desde un rastreador',
    ar: 'أُرسلت استغاثة من جهاز تتبع',
  },
  tracker_cancelled: {
    en: 'SOS cancelled on the tracker. The emergency stays open until someone confirms that they are safe',
    fr: 'SOS annulé sur la balise. L’urgence reste ouverte tant que leur sécurité n’est pas confirmée',
    es: 'SOS cancelado en el rastreador. La emergencia sigue abierta hasta que alguien confirme que están a salvo',
    ar: 'أُلغيت الاستغاثة من جهاز التتبع. تبقى حالة الطوارئ مفتوحة حتى يتأكد أحد من سلامتهم',
  },
  coerced: {
    en: '{names} acted under duress, with no effect',
    fr: '{names} a agi sous la contrainte, sans effet',
    es: '{names} actuó bajo coacción, sin efecto',
    ar: 'تصرّف {names} تحت الإكراه، دون أثر',
  },
  coerced_opening: {
    en: '{names} opened this while under duress',
    fr: '{names} a ouvert cette urgence sous la contrainte',
    es: '{names} abrió esta emergencia bajo coacción',
    ar: 'فتح {names} هذه الحالة تحت الإكراه',
  },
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
    en: '{channel, select, push {Push} sms {SMS} email {Email} voice {Call} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { to {names}}}, attempt {attemptNumber}: {result, select, sent {{channel, select, voice {dialled} other {sent}}} retrying {failed, will retry} unanswered {not acknowledged} other {failed}}',
    fr: '{channel, select, push {Notification} sms {SMS} email {E-mail} voice {Appel} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { à {names}}}, tentative {attemptNumber} : {result, select, sent {{channel, select, voice {numéro composé} other {réussie}}} retrying {échec, nouvel essai prévu} unanswered {sans prise en charge} other {échec}}',
    es: '{channel, select, push {Notificación} sms {SMS} email {Correo} voice {Llamada} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { a {names}}}, intento {attemptNumber}: {result, select, sent {{channel, select, voice {marcada} other {enviado}}} retrying {fallido, se reintentará} unanswered {sin confirmar} other {fallido}}',
    ar: '{channel, select, push {إشعار} sms {رسالة نصية} email {بريد إلكتروني} voice {مكالمة} webhook {Webhook} other {{channel}}}{count, plural, =0 {} other { إلى {names}}}، المحاولة {attemptNumber}: {result, select, sent {{channel, select, voice {تم الاتصال} other {تم الإرسال}}} retrying {فشلت وستُعاد} unanswered {لم يتم التولي} other {فشلت}}',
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
  held: {
    en: '{names} set the next review {duration} ahead',
    fr: '{names} a fixé le prochain point dans {duration}',
    es: '{names} fijó la próxima revisión para dentro de {duration}',
    ar: 'حدّد {names} المراجعة التالية بعد {duration}',
  },
  handover_offered: {
    en: '{name} asked {otherName} to take over',
    fr: '{name} a demandé à {otherName} de prendre le relais',
    es: '{name} pidió el relevo a {otherName}',
    ar: 'طلب {name} من {otherName} تولّي الحالة',
  },
  handover_accepted: {
    en: 'Taken over by {names}',
    fr: 'Relais pris par {names}',
    es: 'Relevo asumido por {names}',
    ar: 'تولّاها {names}',
  },
  handover_withdrawn: {
    en: '{names} is not taking over',
    fr: '{names} ne prend pas le relais',
    es: '{names} no asume el relevo',
    ar: 'لن يتولاها {names}',
  },
  step_done: {
    en: 'Ticked by {names}: {step}',
    fr: 'Coché par {names} : {step}',
    es: 'Marcado por {names}: {step}',
    ar: 'أنجزه {names}: {step}',
  },
  step_undone: {
    en: 'Unticked by {names}: {step}',
    fr: 'Décoché par {names} : {step}',
    es: 'Desmarcado por {names}: {step}',
    ar: 'ألغى {names} إنجازه: {step}',
  },
  deliveries: {
    en: '{count, plural, =0 {} other {{names}: }}{attempts}',
    fr: '{count, plural, =0 {} other {{names} : }}{attempts}',
    es: '{count, plural, =0 {} other {{names}: }}{attempts}',
    ar: '{count, plural, =0 {} other {{names}: }}{attempts}',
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
  superseded: {
    en: 'Continues in another emergency',
    fr: 'Se poursuit dans une autre urgence',
    es: 'Continúa en otra emergencia',
    ar: 'مستمرة في حالة طوارئ أخرى',
  },
  acknowledgeAgain: {
    en: 'Needs acknowledging again',
    fr: 'À prendre en charge de nouveau',
    es: 'Hay que confirmarla de nuevo',
    ar: 'يلزم تأكيد الاستلام مجددًا',
  },
  lastHolder: {
    en: 'Last with {name}',
    fr: 'Dernière prise en charge : {name}',
    es: 'Última atención: {name}',
    ar: 'آخر من تولاها {name}',
  },
  awaitingHandover: {
    en: 'Waiting for {name} to take over',
    fr: 'En attente du relais de {name}',
    es: 'A la espera del relevo de {name}',
    ar: 'بانتظار أن يتولاها {name}',
  },
  unacknowledged: {
    en: 'Nobody has acknowledged yet',
    fr: 'Personne ne l’a encore prise en charge',
    es: 'Nadie la ha atendido todavía',
    ar: 'لم يستلمها أحد بعد',
  },
});
