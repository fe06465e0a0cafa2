import { defineMessages } from '../i18n';
import type { TimeRange } from './filters';
import type { Impact, IncidentStatus, InvolvedParty, Severity } from './records';

export const severityNames = defineMessages<`${Severity}`>({
  1: { en: 'Minor', fr: 'Mineur', es: 'Leve', ar: 'طفيف' },
  2: { en: 'Moderate', fr: 'Modéré', es: 'Moderado', ar: 'متوسط' },
  3: { en: 'Serious', fr: 'Sérieux', es: 'Serio', ar: 'خطير' },
  4: { en: 'Severe', fr: 'Grave', es: 'Grave', ar: 'شديد' },
  5: { en: 'Critical', fr: 'Critique', es: 'Crítico', ar: 'حرج' },
});

export const severityDefinitions = defineMessages<`${Severity}`>({
  1: {
    en: 'Worth knowing. Nobody was harmed and work goes on.',
    fr: 'Bon à savoir. Personne n’est touché et le travail continue.',
    es: 'Conviene saberlo. Nadie sufrió daños y el trabajo continúa.',
    ar: 'للعلم. لم يتأذَّ أحد والعمل مستمر.',
  },
  2: {
    en: 'Delay, damage or a threat. Take extra care.',
    fr: 'Retard, dégâts ou menace. Redoublez de prudence.',
    es: 'Retraso, daños o amenaza. Extreme la precaución.',
    ar: 'تأخير أو أضرار أو تهديد. توخَّ مزيدًا من الحذر.',
  },
  3: {
    en: 'Someone was hurt or could have been. Plans may need to change.',
    fr: 'Quelqu’un a été blessé ou aurait pu l’être. Il faudra peut-être changer de plan.',
    es: 'Alguien resultó herido o pudo estarlo. Quizá haya que cambiar los planes.',
    ar: 'أصيب شخص أو كاد يصاب. قد يلزم تغيير الخطط.',
  },
  4: {
    en: 'Death, serious injury or abduction. Avoid the area.',
    fr: 'Décès, blessure grave ou enlèvement. Évitez la zone.',
    es: 'Muerte, herida grave o secuestro. Evite la zona.',
    ar: 'وفاة أو إصابة بالغة أو اختطاف. تجنَّب المنطقة.',
  },
  5: {
    en: 'Many casualties, or lives in danger now. Shelter or leave.',
    fr: 'Nombreuses victimes, ou vies en danger. Abritez-vous ou partez.',
    es: 'Muchas víctimas o vidas en peligro ahora. Refúgiese o váyase.',
    ar: 'ضحايا كثيرون أو أرواح في خطر الآن. احتمِ أو غادر.',
  },
});

export const partyLabels = defineMessages<InvolvedParty>({
  security_forces: {
    en: 'Security forces',
    fr: 'Forces de sécurité',
    es: 'Fuerzas de seguridad',
    ar: 'قوات الأمن',
  },
  criminal_group: { en: 'Criminal group', fr: 'Groupe criminel', es: 'Grupo criminal', ar: 'جماعة إجرامية' },
  armed_group: { en: 'Armed group', fr: 'Groupe armé', es: 'Grupo armado', ar: 'جماعة مسلحة' },
  civilians: { en: 'Civilians', fr: 'Civils', es: 'Civiles', ar: 'مدنيون' },
  protesters: { en: 'Protesters', fr: 'Manifestants', es: 'Manifestantes', ar: 'متظاهرون' },
  unknown: { en: 'Unknown', fr: 'Inconnu', es: 'Desconocido', ar: 'غير معروف' },
  other: { en: 'Other', fr: 'Autre', es: 'Otro', ar: 'أخرى' },
});

export const impactLabels = defineMessages<Impact>({
  none: { en: 'No', fr: 'Non', es: 'No', ar: 'لا' },
  near_miss: { en: 'Near miss', fr: 'Évité de peu', es: 'Por poco', ar: 'كاد يصيبنا' },
  affected: { en: 'Yes', fr: 'Oui', es: 'Sí', ar: 'نعم' },
});

export const fieldLabels = defineMessages({
  title: { en: 'Title', fr: 'Titre', es: 'Título', ar: 'العنوان' },
  notes: { en: 'Notes', fr: 'Notes', es: 'Notas', ar: 'ملاحظات' },
  category: { en: 'Category', fr: 'Catégorie', es: 'Categoría', ar: 'الفئة' },
  severity: { en: 'Severity', fr: 'Gravité', es: 'Gravedad', ar: 'الخطورة' },
  parties: {
    en: 'Involved parties',
    fr: 'Parties impliquées',
    es: 'Partes implicadas',
    ar: 'الأطراف المعنية',
  },
  impact: { en: 'Did it affect us?', fr: 'Avons-nous été touchés ?', es: '¿Nos afectó?', ar: 'هل أثّر فينا؟' },
  injuredCount: {
    en: 'Our people injured',
    fr: 'Blessés parmi nous',
    es: 'Heridos de los nuestros',
    ar: 'المصابون من فريقنا',
  },
  occurredAt: { en: 'Occurred at', fr: 'Date et heure', es: 'Fecha y hora', ar: 'وقت الحدوث' },
  location: { en: 'Location', fr: 'Lieu', es: 'Ubicación', ar: 'الموقع' },
  country: { en: 'Country', fr: 'Pays', es: 'País', ar: 'البلد' },
});

export const versionMessages = defineMessages({
  original: { en: 'Original', fr: 'Original', es: 'Original', ar: 'النسخة الأصلية' },
  corrected: {
    en: 'Corrected by {name}',
    fr: 'Corrigé par {name}',
    es: 'Corregido por {name}',
    ar: 'صحّحه {name}',
  },
  cleared: { en: '(none)', fr: '(aucun)', es: '(ninguno)', ar: '(لا شيء)' },
  redacted: {
    en: 'Redacted by {name}',
    fr: 'Effacé par {name}',
    es: 'Suprimido por {name}',
    ar: 'محاها {name}',
  },
  redactedByReporter: {
    en: 'Redacted by the reporter',
    fr: 'Effacé par l’auteur du signalement',
    es: 'Suprimido por quien lo reportó',
    ar: 'محاها المبلِّغ',
  },
  redactionWarning: {
    en: 'This version’s content is erased for good. Who wrote it and when stay, and so does the incident as it reads now.',
    fr: 'Le contenu de cette version sera effacé définitivement. Son auteur et sa date restent, ainsi que l’incident dans son état actuel.',
    es: 'El contenido de esta versión se borra para siempre. Se conservan su autor, su fecha y el incidente tal como está ahora.',
    ar: 'يُمحى محتوى هذه النسخة نهائيًا. يبقى كاتبها ووقتها، ويبقى الحادث بصيغته الحالية.',
  },
  notKept: {
    en: 'It was corrected before versions were kept.',
    fr: 'Il a été corrigé avant que les versions soient conservées.',
    es: 'Se corrigió antes de que se guardaran las versiones.',
    ar: 'صُحّح قبل البدء بحفظ النسخ.',
  },
});

export const statusLabels = defineMessages<IncidentStatus>({
  pending_upload: {
    en: 'Pending upload',
    fr: 'En attente d’envoi',
    es: 'Pendiente de envío',
    ar: 'بانتظار الإرسال',
  },
  submitted: { en: 'Submitted', fr: 'Soumis', es: 'Enviado', ar: 'مُرسَل' },
  verified: { en: 'Verified', fr: 'Vérifié', es: 'Verificado', ar: 'مؤكَّد' },
  rejected: { en: 'Rejected', fr: 'Rejeté', es: 'Rechazado', ar: 'مرفوض' },
  retracted: { en: 'Retracted', fr: 'Retiré', es: 'Retirado', ar: 'مسحوب' },
});

export const timeRangeLabels = defineMessages<TimeRange>({
  '24h': { en: '24 h', fr: '24 h', es: '24 h', ar: '24 ساعة' },
  '7d': { en: '7 d', fr: '7 j', es: '7 d', ar: '7 أيام' },
  '30d': { en: '30 d', fr: '30 j', es: '30 d', ar: '30 يومًا' },
});

export const incidentMessages = defineMessages({
  /** `name` is the translated entry of `severityNames`. */
  severityLabel: {
    en: 'Severity {severity}, {name}',
    fr: 'Gravité {severity}, {name}',
    es: 'Gravedad {severity}, {name}',
    ar: 'الخطورة {severity}، {name}',
  },
  unplaced: {
    en: 'No position yet. Correct the details to set one before verifying.',
    fr: 'Pas encore de position. Corrigez les détails pour l’indiquer avant de vérifier.',
    es: 'Aún no tiene posición. Corrija los datos para indicarla antes de verificar.',
    ar: 'لا موقع له بعد. صحّح التفاصيل لتحديده قبل التأكيد.',
  },
  noIncidents: {
    en: 'No verified incidents in the last 30 days.',
    fr: 'Aucun incident vérifié sur les 30 derniers jours.',
    es: 'No hay incidentes verificados en los últimos 30 días.',
    ar: 'لا توجد حوادث مؤكَّدة في آخر 30 يومًا.',
  },
  noMatches: {
    en: 'No incidents match these filters.',
    fr: 'Aucun incident ne correspond à ces filtres.',
    es: 'Ningún incidente coincide con estos filtros.',
    ar: 'لا توجد حوادث تطابق عوامل التصفية هذه.',
  },
});
