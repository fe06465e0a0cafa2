import { defineMessages } from '../i18n';

export const caseKindNames = defineMessages({
  crisis: { en: 'Crisis', fr: 'Crise', es: 'Crisis', ar: 'أزمة' },
  investigation: { en: 'Investigation', fr: 'Enquête', es: 'Investigación', ar: 'تحقيق' },
  confidential: {
    en: 'Confidential report',
    fr: 'Signalement confidentiel',
    es: 'Reporte confidencial',
    ar: 'بلاغ سري',
  },
});

export const personStatusNames = defineMessages({
  safe: { en: 'Safe', fr: 'En sécurité', es: 'A salvo', ar: 'بأمان' },
  injured: { en: 'Injured', fr: 'Blessé(e)', es: 'Con lesiones', ar: 'مصاب' },
  missing: { en: 'Missing', fr: 'Disparu(e)', es: 'En paradero desconocido', ar: 'مفقود' },
  detained: { en: 'Detained', fr: 'Détenu(e)', es: 'Bajo detención', ar: 'محتجز' },
  died: { en: 'Died', fr: 'Décédé(e)', es: 'Falleció', ar: 'متوفى' },
  unknown: { en: 'Not known', fr: 'Inconnu', es: 'Se desconoce', ar: 'غير معروف' },
  alarm_open: {
    en: 'Alarm still open',
    fr: 'Alarme en cours',
    es: 'Alarma aún abierta',
    ar: 'الإنذار ما زال مفتوحًا',
  },
});

/** By `CaseEvent.type`. */
export const eventNames = defineMessages({
  opened: { en: 'Opened the case', fr: 'A ouvert le dossier', es: 'Abrió el caso', ar: 'فتح ملف الحالة' },
  renamed: {
    en: 'Renamed the case',
    fr: 'A renommé le dossier',
    es: 'Cambió el nombre del caso',
    ar: 'تغيير اسم ملف الحالة',
  },
  addressed: {
    en: 'Addressed the report to {subject}',
    fr: 'A adressé le signalement à {subject}',
    es: 'Dirigió el reporte a {subject}',
    ar: 'توجيه البلاغ إلى {subject}',
  },
  member_added: {
    en: 'Gave access to {subject}',
    fr: 'A donné l’accès à {subject}',
    es: 'Dio acceso a {subject}',
    ar: 'منح حق الاطلاع إلى {subject}',
  },
  member_removed: {
    en: 'Removed {subject} from the case',
    fr: 'A retiré {subject} du dossier',
    es: 'Quitó a {subject} del caso',
    ar: 'إزالة {subject} من ملف الحالة',
  },
  linked: {
    en: 'Linked: {subject}',
    fr: 'Lien ajouté : {subject}',
    es: 'Vínculo añadido: {subject}',
    ar: 'ربط: {subject}',
  },
  unlinked: {
    en: 'Unlinked: {subject}',
    fr: 'Lien retiré : {subject}',
    es: 'Vínculo quitado: {subject}',
    ar: 'إلغاء الربط: {subject}',
  },
  person_added: {
    en: 'Listed {subject} as affected',
    fr: 'A ajouté {subject} aux personnes touchées',
    es: 'Añadió a {subject} a las personas afectadas',
    ar: 'إضافة {subject} إلى المتضررين',
  },
  status_set: {
    en: 'Status of {subject}: {status}',
    fr: 'Situation de {subject} : {status}',
    es: 'Estado de {subject}: {status}',
    ar: 'حالة {subject}: {status}',
  },
  person_removed: {
    en: 'Removed {subject} from the people affected',
    fr: 'A retiré {subject} des personnes touchées',
    es: 'Quitó a {subject} de las personas afectadas',
    ar: 'إزالة {subject} من المتضررين',
  },
  action_added: {
    en: 'New action: {subject}',
    fr: 'Nouvelle action : {subject}',
    es: 'Nueva acción: {subject}',
    ar: 'إجراء جديد: {subject}',
  },
  action_changed: {
    en: 'Action changed: {subject}',
    fr: 'Action modifiée : {subject}',
    es: 'Acción modificada: {subject}',
    ar: 'تعديل الإجراء: {subject}',
  },
  action_completed: {
    en: 'Action done: {subject}',
    fr: 'Action terminée : {subject}',
    es: 'Acción hecha: {subject}',
    ar: 'إنجاز الإجراء: {subject}',
  },
  action_reopened: {
    en: 'Action reopened: {subject}',
    fr: 'Action rouverte : {subject}',
    es: 'Acción reabierta: {subject}',
    ar: 'إعادة فتح الإجراء: {subject}',
  },
  note: { en: 'Note', fr: 'Note', es: 'Nota', ar: 'ملاحظة' },
  message: {
    en: 'Message that the reporter sees',
    fr: 'Message visible par l’auteur du signalement',
    es: 'Mensaje visible para quien reportó',
    ar: 'رسالة يراها المُبلِّغ',
  },
  photo: { en: 'Photo', fr: 'Photo', es: 'Foto', ar: 'صورة' },
  closed: { en: 'Closed the case', fr: 'A clos le dossier', es: 'Cerró el caso', ar: 'إغلاق ملف الحالة' },
  reopened: {
    en: 'Reopened the case',
    fr: 'A rouvert le dossier',
    es: 'Reabrió el caso',
    ar: 'إعادة فتح ملف الحالة',
  },
  redacted: {
    en: 'Redacted an entry',
    fr: 'A expurgé une entrée',
    es: 'Suprimió el contenido de una entrada',
    ar: 'حجب أحد الإدخالات',
  },
});

export const caseMessages = defineMessages({
  cases: { en: 'Cases', fr: 'Dossiers', es: 'Casos', ar: 'ملفات الحالات' },
  openCase: { en: 'Open a case', fr: 'Ouvrir un dossier', es: 'Abrir un caso', ar: 'فتح ملف حالة' },
  offerTitle: {
    en: 'This outcome needs follow-up',
    fr: 'Cette issue demande un suivi',
    es: 'Este desenlace requiere seguimiento',
    ar: 'هذه النتيجة تحتاج إلى متابعة',
  },
  offer: {
    en: 'A case keeps the people affected, a log and the actions in one private place.',
    fr: 'Un dossier réunit en privé les personnes touchées, un journal et les actions.',
    es: 'Un caso reúne en privado a las personas afectadas, un registro y las acciones.',
    ar: 'يجمع ملف الحالة المتضررين والسجل والإجراءات في مكان خاص واحد.',
  },
  emergencyTitle: {
    en: 'Emergency: {name}',
    fr: 'Urgence : {name}',
    es: 'Emergencia: {name}',
    ar: 'حالة طوارئ: {name}',
  },
  open: { en: 'Open', fr: 'Ouvert', es: 'Abierto', ar: 'مفتوح' },
  closed: { en: 'Closed', fr: 'Clos', es: 'Cerrado', ar: 'مغلق' },
  nobody: { en: 'nobody', fr: 'personne', es: 'nadie', ar: 'لا أحد' },
  accountChange: {
    en: 'Account change',
    fr: 'Modification de compte',
    es: 'Cambio de cuenta',
    ar: 'تغيير في الحساب',
  },
  owner: {
    en: 'Owner: {name}',
    fr: 'Responsable : {name}',
    es: 'Responsable: {name}',
    ar: 'المسؤول: {name}',
  },
  noOwner: { en: 'No owner', fr: 'Sans responsable', es: 'Sin responsable', ar: 'بلا مسؤول' },
  due: { en: 'Due {time}', fr: 'Échéance : {time}', es: 'Vence: {time}', ar: 'الموعد: {time}' },
  overdue: { en: 'Overdue', fr: 'En retard', es: 'Vencida', ar: 'متأخر' },
  cause: { en: 'Cause: {text}', fr: 'Cause : {text}', es: 'Causa: {text}', ar: 'السبب: {text}' },
  lessons: {
    en: 'Lessons: {text}',
    fr: 'Enseignements : {text}',
    es: 'Lecciones: {text}',
    ar: 'الدروس المستفادة: {text}',
  },
  redaction: {
    en: 'Redacted by {name}, {time}',
    fr: 'Expurgé par {name}, {time}',
    es: 'Suprimido por {name}, {time}',
    ar: 'حجبه {name}، {time}',
  },
  coerced: {
    en: 'Written under duress, so it changed nothing. Do not contact its author while that alarm is open.',
    fr: 'Écrit sous la contrainte, donc sans effet. Ne contactez pas son auteur tant que l’alarme est en cours.',
    es: 'Escrito bajo coacción, por lo que no cambió nada. No contacte a su autor mientras la alarma siga abierta.',
    ar: 'كُتب تحت الإكراه فلم يغيّر شيئًا. لا تتصل بكاتبه ما دام الإنذار مفتوحًا.',
  },
});
