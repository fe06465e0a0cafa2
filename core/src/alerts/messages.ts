import { defineMessages } from '../i18n';

export const ALERT_TITLES = defineMessages({
  sos: {
    en: 'SOS from {personName}',
    fr: 'SOS de {personName}',
    es: 'SOS de {personName}',
    ar: 'استغاثة من {personName}',
  },
  timer_missed: {
    en: '{personName} missed a check-in',
    fr: '{personName} a manqué un pointage',
    es: '{personName} no confirmó a tiempo',
    ar: 'فات موعد تأكيد سلامة {personName}',
  },
  escalation: {
    en: 'Escalated: {personName} missed a check-in',
    fr: 'Escalade : {personName} a manqué un pointage',
    es: 'Escalada: {personName} no confirmó a tiempo',
    ar: 'تصعيد: فات موعد تأكيد سلامة {personName}',
  },
  help: {
    en: '{personName} needs help',
    fr: '{personName} a besoin d’aide',
    es: '{personName} necesita ayuda',
    ar: '{personName} بحاجة إلى مساعدة',
  },
  duress: {
    en: 'Duress: do not call {personName}',
    fr: 'Contrainte : ne pas appeler {personName}',
    es: 'Coacción: no llame a {personName}',
    ar: 'إكراه: لا تتصل بـ {personName}',
  },
  emergency_reminder: {
    en: 'Are you still helping {personName}?',
    fr: 'Aidez-vous toujours {personName} ?',
    es: '¿Sigue ayudando a {personName}?',
    ar: 'هل ما زلت تساعد {personName}؟',
  },
  all_clear: {
    en: 'All clear for {personName}',
    fr: 'Fin d’alerte pour {personName}',
    es: 'Fin de la alerta de {personName}',
    ar: 'زال الخطر عن {personName}',
  },
  request: {
    en: '{requestKind, select, muster {Muster: report now} other {Check-in: are you OK?}}',
    fr: '{requestKind, select, muster {Rassemblement : signalez-vous} other {Pointage : tout va bien ?}}',
    es: '{requestKind, select, muster {Recuento: responda ahora} other {Confirmación: ¿está bien?}}',
    ar: '{requestKind, select, muster {تجمّع: أبلغ عن حالتك الآن} other {تأكيد سلامة: هل أنت بخير؟}}',
  },
  geofence: {
    en: '{personName} {geofenceEventKind, select, enter {entered} other {left}} {subject}',
    fr: '{personName} : {geofenceEventKind, select, enter {entrée dans} other {sortie de}} {subject}',
    es: '{personName} {geofenceEventKind, select, enter {entró en} other {salió de}} {subject}',
    ar: '{personName}: {geofenceEventKind, select, enter {دخول إلى} other {خروج من}} {subject}',
  },
  nearby_incident: {
    en: 'Incident nearby: {subject}',
    fr: 'Incident à proximité : {subject}',
    es: 'Incidente cercano: {subject}',
    ar: 'حادث قريب: {subject}',
  },
  incident_retracted: {
    en: 'Incident withdrawn: {subject}',
    fr: 'Incident retiré : {subject}',
    es: 'Incidente retirado: {subject}',
    ar: 'تم سحب الحادث: {subject}',
  },
  report_review: {
    en: 'Report to review: {subject}',
    fr: 'Signalement à examiner : {subject}',
    es: 'Reporte por revisar: {subject}',
    ar: 'بلاغ للمراجعة: {subject}',
  },
});

export const messages = defineMessages({
  moreAlerts: {
    en: 'And {count} more',
    fr: 'Et {count} de plus',
    es: 'Y {count} más',
    ar: 'وتنبيهات أخرى: {count}',
  },
  sosText: {
    en: 'They need help now.',
    fr: 'Cette personne a besoin d’aide immédiatement.',
    es: 'Necesita ayuda ahora.',
    ar: 'المساعدة مطلوبة الآن.',
  },
  duressText: {
    en: 'They entered their duress PIN. A call or text could put them in danger.',
    fr: 'Le code de contrainte a été saisi. Un appel ou un SMS pourrait mettre cette personne en danger.',
    es: 'Introdujo su PIN de coacción. Una llamada o un mensaje podría ponerle en peligro.',
    ar: 'تم إدخال رمز الإكراه. قد يعرّض الاتصال أو المراسلة هذا الشخص للخطر.',
  },
  reminderText: {
    en: 'Acknowledge again within {minutes} minutes, or the escalation resumes.',
    fr: 'Confirmez dans les {minutes} minutes, sinon l’escalade reprend.',
    es: 'Confirme de nuevo en {minutes} minutos o se reanudará el escalamiento.',
    ar: 'أكّد الاستلام مجددًا خلال {minutes} دقائق وإلا استؤنف التصعيد.',
  },
  retractedText: {
    en: 'The earlier alert no longer applies.',
    fr: 'L’alerte précédente ne s’applique plus.',
    es: 'La alerta anterior ya no es válida.',
    ar: 'لم يعد التنبيه السابق ساريًا.',
  },
  severity: {
    en: 'Severity {severity}',
    fr: 'Gravité {severity}',
    es: 'Gravedad {severity}',
    ar: 'الخطورة {severity}',
  },
  ownDistance: {
    en: '{distanceKm, number, ::.#} km from you',
    fr: 'À {distanceKm, number, ::.#} km de vous',
    es: 'A {distanceKm, number, ::.#} km de usted',
    ar: 'على بعد {distanceKm, number, ::.#} كم منك',
  },
  nearPeople: { en: 'Near {names}', fr: 'Près de {names}', es: 'Cerca de {names}', ar: 'بالقرب من {names}' },
  personDistance: {
    en: '{name} ({distanceKm, number, ::.#} km)',
    fr: '{name} ({distanceKm, number, ::.#} km)',
    es: '{name} ({distanceKm, number, ::.#} km)',
    ar: '{name} ({distanceKm, number, ::.#} كم)',
  },
});
