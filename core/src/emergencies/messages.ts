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
  coerced: {
    en: '{names} acted under duress, with no effect',
    fr: '{names} a agi sous la contrainte, sans effet',
    es: '{names} actuó bajo coacción, sin efecto',
    ar: 'تصرّف {names} تحت الإكراه، دون أثر',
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
  unacknowledged: {
    en: 'Nobody has acknowledged yet',
    fr: 'Personne ne l’a encore prise en charge',
    es: 'Nadie la ha atendido todavía',
    ar: 'لم يستلمها أحد بعد',
  },
});

/** What a responder reads while handling an emergency. */
export const handlingMessages = defineMessages({
  openCount: {
    en: '{count} open emergencies',
    fr: '{count} urgences en cours',
    es: '{count} emergencias abiertas',
    ar: 'حالات الطوارئ المفتوحة: {count}',
  },
  began: {
    en: 'Began {time} · {age}',
    fr: 'Début : {time} · {age}',
    es: 'Inicio: {time} · {age}',
    ar: 'بدأت {time} · {age}',
  },
  acknowledge: { en: 'Acknowledge', fr: 'Prendre en charge', es: 'Atender', ar: 'تأكيد الاستلام' },
  escalate: { en: 'Escalate now', fr: 'Escalader maintenant', es: 'Escalar ahora', ar: 'صعّد الآن' },
  escalateHint: {
    en: 'Alerts the next people at once, and everyone again every minute until someone acknowledges.',
    fr: 'Alerte aussitôt les personnes suivantes, puis tout le monde chaque minute jusqu’à une prise en charge.',
    es: 'Alerta de inmediato a las siguientes personas, y a todas cada minuto hasta que alguien la atienda.',
    ar: 'ينبّه الأشخاص التالين فورًا، ثم الجميع كل دقيقة حتى يؤكد أحدهم الاستلام.',
  },
  close: {
    en: 'Close emergency',
    fr: 'Clôturer l’urgence',
    es: 'Cerrar emergencia',
    ar: 'إغلاق حالة الطوارئ',
  },
  sendAllClear: {
    en: 'Close and send all-clear',
    fr: 'Clôturer et lever l’alerte',
    es: 'Cerrar y avisar del fin de la alerta',
    ar: 'إغلاق وإبلاغ بزوال الخطر',
  },
  closeWithoutAllClear: {
    en: 'Close without an all-clear',
    fr: 'Clore sans fin d’alerte',
    es: 'Cerrar sin aviso de fuera de peligro',
    ar: 'إغلاق دون إعلان زوال الخطر',
  },
  endTimer: {
    en: 'Also end their repeating check-ins',
    fr: 'Arrêter aussi ses pointages répétés',
    es: 'Terminar también sus confirmaciones periódicas',
    ar: 'إنهاء تأكيدات السلامة المتكررة أيضًا',
  },
  endTimerHint: {
    en: 'They are told if you do. Otherwise the next interval starts now.',
    fr: 'La personne en sera informée. Sinon, l’intervalle suivant commence maintenant.',
    es: 'Se le avisará si lo hace. Si no, el siguiente intervalo empieza ahora.',
    ar: 'سيتم إبلاغ الشخص بذلك. وإلا تبدأ الفترة التالية الآن.',
  },
  nobodyLeft: {
    en: 'Everyone who can be alerted has been.',
    fr: 'Toutes les personnes pouvant être alertées l’ont été.',
    es: 'Ya se alertó a todas las personas posibles.',
    ar: 'تم تنبيه كل من يمكن تنبيهه.',
  },
  causes: { en: 'Causes', fr: 'Causes', es: 'Causas', ar: 'الأسباب' },
  causeOpen: { en: 'Open', fr: 'En cours', es: 'Abierta', ar: 'مفتوح' },
  partlyAcknowledged: {
    en: '{names} acknowledged an earlier alarm, and had not seen: {cause}',
    fr: '{names} a pris en charge une alarme antérieure, sans avoir vu : {cause}',
    es: '{names} atendió una alarma anterior, sin haber visto: {cause}',
    ar: 'أكّد {names} استلام إنذار سابق، ولم يكن قد رأى: {cause}',
  },
  causeEnded: { en: 'Ended', fr: 'Terminée', es: 'Terminada', ar: 'انتهى' },
  optionalNote: {
    en: 'Note (optional)',
    fr: 'Note (facultative)',
    es: 'Nota (opcional)',
    ar: 'ملاحظة (اختيارية)',
  },
  addNote: { en: 'Add note', fr: 'Ajouter la note', es: 'Añadir nota', ar: 'إضافة ملاحظة' },
  call: { en: 'Call', fr: 'Appeler', es: 'Llamar', ar: 'اتصال' },
  position: { en: 'Position', fr: 'Position', es: 'Posición', ar: 'الموقع' },
  stalePosition: {
    en: 'Last known position',
    fr: 'Dernière position connue',
    es: 'Última posición conocida',
    ar: 'آخر موقع معروف',
  },
  noPosition: {
    en: 'No position yet',
    fr: 'Pas encore de position',
    es: 'Aún no hay posición',
    ar: 'لا يوجد موقع بعد',
  },
  noPositionHint: {
    en: 'It appears here as soon as their phone sends one.',
    fr: 'Elle s’affichera dès que son téléphone en enverra une.',
    es: 'Aparecerá en cuanto su teléfono envíe una.',
    ar: 'سيظهر هنا فور أن يرسله الهاتف.',
  },
  accuracy: { en: 'Accuracy', fr: 'Précision', es: 'Precisión', ar: 'الدقة' },
  positionAge: { en: 'Taken', fr: 'Relevée', es: 'Obtenida', ar: 'وقت التحديد' },
  battery: { en: 'Battery', fr: 'Batterie', es: 'Batería', ar: 'البطارية' },
  percent: {
    en: '{value, number, percent}',
    fr: '{value, number, percent}',
    es: '{value, number, percent}',
    ar: '{value, number, percent}',
  },
  unknown: { en: 'Unknown', fr: 'Inconnue', es: 'Desconocida', ar: 'غير معروفة' },
  alerted: { en: 'Who was alerted', fr: 'Personnes alertées', es: 'Personas alertadas', ar: 'من تم تنبيههم' },
  recipientHandling: { en: 'Has taken it', fr: 'S’en occupe', es: 'La atiende', ar: 'يتولاها' },
  recipientReached: { en: 'On device', fr: 'Reçue', es: 'Recibida', ar: 'وصل للجهاز' },
  recipientUnconfirmed: { en: 'Unconfirmed', fr: 'Non confirmé', es: 'Sin confirmar', ar: 'غير مؤكد' },
  timeline: { en: 'Timeline', fr: 'Chronologie', es: 'Cronología', ar: 'التسلسل الزمني' },
  receivedLater: {
    en: '{time} · reached the server {receivedTime}',
    fr: '{time} · reçu par le serveur : {receivedTime}',
    es: '{time} · llegó al servidor: {receivedTime}',
    ar: '{time} · وصل إلى الخادم {receivedTime}',
  },
  omittedEntries: {
    en: 'Repeated entries left out: {count}',
    fr: 'Entrées répétées omises : {count}',
    es: 'Entradas repetidas omitidas: {count}',
    ar: 'إدخالات متكررة محذوفة: {count}',
  },
});
