import { defineMessages } from '../i18n';
import type { TimeRange } from './filters';
import type { IncidentStatus, InvolvedParty, Severity } from './records';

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
  noMatches: {
    en: 'No incidents match these filters.',
    fr: 'Aucun incident ne correspond à ces filtres.',
    es: 'Ningún incidente coincide con estos filtros.',
    ar: 'لا توجد حوادث تطابق عوامل التصفية هذه.',
  },
});
