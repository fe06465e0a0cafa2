import { defineMessages } from '../i18n';

export const incidentAlertMessages = defineMessages({
  severity: {
    en: 'Severity {severity}',
    fr: 'Gravité {severity}',
    es: 'Gravedad {severity}',
    ar: 'الخطورة {severity}',
  },
  reviewLockScreen: {
    en: 'A serious report is waiting for review.',
    fr: 'Un signalement grave attend votre examen.',
    es: 'Un reporte grave espera revisión.',
    ar: 'بلاغ خطير بانتظار المراجعة.',
  },
  reviewTitle: {
    en: 'Report to review: {subject}',
    fr: 'Signalement à examiner : {subject}',
    es: 'Reporte por revisar: {subject}',
    ar: 'بلاغ للمراجعة: {subject}',
  },
  rejectedLockScreen: {
    en: 'There is news about a report.',
    fr: 'Il y a du nouveau sur un signalement.',
    es: 'Hay novedades sobre un reporte.',
    ar: 'هناك جديد بشأن أحد البلاغات.',
  },
  rejectedTitle: {
    en: 'Your report was rejected',
    fr: 'Votre signalement a été rejeté',
    es: 'Su reporte fue rechazado',
    ar: 'رُفض بلاغك',
  },
  retractedLockScreen: {
    en: 'An incident alert was withdrawn.',
    fr: 'Une alerte d’incident a été retirée.',
    es: 'Se ha retirado una alerta de incidente.',
    ar: 'سُحب تنبيه بشأن حادثة.',
  },
  retractedTitle: {
    en: 'Incident withdrawn: {subject}',
    fr: 'Incident retiré : {subject}',
    es: 'Incidente retirado: {subject}',
    ar: 'تم سحب الحادث: {subject}',
  },
  retractedText: {
    en: 'The earlier alert no longer applies.',
    fr: 'L’alerte précédente ne s’applique plus.',
    es: 'La alerta anterior ya no es válida.',
    ar: 'لم يعد التنبيه السابق ساريًا.',
  },
});
