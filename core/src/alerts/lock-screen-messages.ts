import { defineMessages } from '../i18n';
import type { PushKind } from './push';

const EMERGENCY_TEXT = {
  en: 'Emergency: a colleague needs help. Open the app now.',
  fr: 'Urgence : un collègue a besoin d’aide. Ouvrez l’application.',
  es: 'Emergencia: alguien del equipo necesita ayuda. Abra la aplicación.',
  ar: 'طوارئ: أحد الزملاء بحاجة إلى مساعدة. افتح التطبيق الآن.',
};

const MISSED_CHECK_IN_TEXT = {
  en: 'A colleague missed a check-in. Open the app now.',
  fr: 'Un collègue n’a pas donné de nouvelles. Ouvrez l’application.',
  es: 'Alguien del equipo no se ha reportado. Abra la aplicación.',
  ar: 'لم يؤكد أحد الزملاء سلامته. افتح التطبيق الآن.',
};

/** These name no person, place or task, because anyone can read a lock screen. */
export const LOCK_SCREEN_TEXTS = defineMessages<PushKind>({
  sos: EMERGENCY_TEXT,
  help: EMERGENCY_TEXT,
  duress: EMERGENCY_TEXT,
  timer_missed: MISSED_CHECK_IN_TEXT,
  escalation: MISSED_CHECK_IN_TEXT,
  emergency_reminder: {
    en: 'An emergency that you took is still open.',
    fr: 'Une urgence que vous avez prise en charge est toujours ouverte.',
    es: 'Una emergencia que usted asumió sigue abierta.',
    ar: 'حالة طوارئ تولّيتها ما زالت مفتوحة.',
  },
  all_clear: {
    en: 'All clear: an emergency has been closed.',
    fr: 'Fin d’alerte : une urgence a été clôturée.',
    es: 'Fin de la alerta: se ha cerrado una emergencia.',
    ar: 'زال الخطر: أُغلقت حالة طوارئ.',
  },
  timer_reminder: {
    en: 'Your safety timer is due soon.',
    fr: 'Votre minuteur de sécurité arrive bientôt à échéance.',
    es: 'Su temporizador de seguridad vence pronto.',
    ar: 'يوشك مؤقت السلامة على الانتهاء.',
  },
  timer_due: {
    en: 'Your safety timer is due. Check in now.',
    fr: 'Votre minuteur de sécurité est échu. Confirmez maintenant.',
    es: 'Su temporizador de seguridad ha vencido. Repórtese ahora.',
    ar: 'انتهى مؤقت السلامة. أكّد سلامتك الآن.',
  },
  request: {
    en: 'Your team asks whether you are OK. Please answer.',
    fr: 'Votre équipe demande si vous allez bien. Merci de répondre.',
    es: 'Su equipo pregunta si está bien. Responda, por favor.',
    ar: 'يسأل فريقك إن كنت بخير. يُرجى الرد.',
  },
  nearby_incident: {
    en: 'An incident was reported near you or your team.',
    fr: 'Un incident a été signalé près de vous ou de votre équipe.',
    es: 'Se ha notificado un incidente cerca de usted o de su equipo.',
    ar: 'أُبلغ عن حادثة بالقرب منك أو من فريقك.',
  },
  incident_retracted: {
    en: 'An incident alert was withdrawn.',
    fr: 'Une alerte d’incident a été retirée.',
    es: 'Se ha retirado una alerta de incidente.',
    ar: 'سُحب تنبيه بشأن حادثة.',
  },
  geofence: {
    en: 'A team member crossed a geofence.',
    fr: 'Un membre de l’équipe a franchi une zone surveillée.',
    es: 'Alguien del equipo ha cruzado una geocerca.',
    ar: 'عبر أحد أعضاء الفريق سياجًا جغرافيًا.',
  },
  report_review: {
    en: 'A serious report is waiting for review.',
    fr: 'Un signalement grave attend votre examen.',
    es: 'Un reporte grave espera revisión.',
    ar: 'بلاغ خطير بانتظار المراجعة.',
  },
  test: {
    en: 'This is a test from Workforce Safety. Nobody needs help.',
    fr: 'Ceci est un test de Workforce Safety. Personne n’a besoin d’aide.',
    es: 'Esto es una prueba de Workforce Safety. Nadie necesita ayuda.',
    ar: 'هذا اختبار من Workforce Safety. لا أحد يحتاج إلى مساعدة.',
  },
});
