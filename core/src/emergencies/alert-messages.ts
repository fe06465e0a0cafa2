import { defineMessages } from '../i18n';

export const emergencyAlertMessages = defineMessages({
  helpLockScreen: {
    en: 'Emergency: a colleague needs help. Open the app now.',
    fr: 'Urgence : un collègue a besoin d’aide. Ouvrez l’application.',
    es: 'Emergencia: alguien del equipo necesita ayuda. Abra la aplicación.',
    ar: 'طوارئ: أحد الزملاء بحاجة إلى مساعدة. افتح التطبيق الآن.',
  },
  timerLockScreen: {
    en: 'A colleague missed a check-in. Open the app now.',
    fr: 'Un collègue n’a pas donné de nouvelles. Ouvrez l’application.',
    es: 'Alguien del equipo no se ha reportado. Abra la aplicación.',
    ar: 'لم يؤكد أحد الزملاء سلامته. افتح التطبيق الآن.',
  },
  reminderLockScreen: {
    en: 'An emergency that you took is still open.',
    fr: 'Une urgence que vous avez prise en charge est toujours ouverte.',
    es: 'Una emergencia que usted asumió sigue abierta.',
    ar: 'حالة طوارئ تولّيتها ما زالت مفتوحة.',
  },
  allClearLockScreen: {
    en: 'All clear: an emergency has been closed.',
    fr: 'Fin d’alerte : une urgence a été clôturée.',
    es: 'Fin de la alerta: se ha cerrado una emergencia.',
    ar: 'زال الخطر: أُغلقت حالة طوارئ.',
  },
  sosTitle: {
    en: 'SOS from {personName}',
    fr: 'SOS de {personName}',
    es: 'SOS de {personName}',
    ar: 'استغاثة من {personName}',
  },
  sosText: {
    en: 'They need help now.',
    fr: 'Cette personne a besoin d’aide immédiatement.',
    es: 'Necesita ayuda ahora.',
    ar: 'المساعدة مطلوبة الآن.',
  },
  timerTitle: {
    en: '{personName} missed a check-in',
    fr: '{personName} a manqué un pointage',
    es: '{personName} no confirmó a tiempo',
    ar: 'فات موعد تأكيد سلامة {personName}',
  },
  escalationTitle: {
    en: 'Escalated: {personName} missed a check-in',
    fr: 'Escalade : {personName} a manqué un pointage',
    es: 'Escalada: {personName} no confirmó a tiempo',
    ar: 'تصعيد: فات موعد تأكيد سلامة {personName}',
  },
  helpTitle: {
    en: '{personName} needs help',
    fr: '{personName} a besoin d’aide',
    es: '{personName} necesita ayuda',
    ar: '{personName} بحاجة إلى مساعدة',
  },
  duressTitle: {
    en: 'Duress: do not call {personName}',
    fr: 'Contrainte : ne pas appeler {personName}',
    es: 'Coacción: no llame a {personName}',
    ar: 'إكراه: لا تتصل بـ {personName}',
  },
  duressText: {
    en: 'They entered their duress PIN. A call or text could put them in danger.',
    fr: 'Le code de contrainte a été saisi. Un appel ou un SMS pourrait mettre cette personne en danger.',
    es: 'Introdujo su PIN de coacción. Una llamada o un mensaje podría ponerle en peligro.',
    ar: 'تم إدخال رمز الإكراه. قد يعرّض الاتصال أو المراسلة هذا الشخص للخطر.',
  },
  reminderTitle: {
    en: 'Are you still helping {personName}?',
    fr: 'Aidez-vous toujours {personName} ?',
    es: '¿Sigue ayudando a {personName}?',
    ar: 'هل ما زلت تساعد {personName}؟',
  },
  reminderText: {
    en: 'Acknowledge again within {minutes} minutes, or the escalation resumes.',
    fr: 'Confirmez dans les {minutes} minutes, sinon l’escalade reprend.',
    es: 'Confirme de nuevo en {minutes} minutos o se reanudará el escalamiento.',
    ar: 'أكّد الاستلام مجددًا خلال {minutes} دقائق وإلا استؤنف التصعيد.',
  },
  allClearTitle: {
    en: 'All clear for {personName}',
    fr: 'Fin d’alerte pour {personName}',
    es: 'Fin de la alerta de {personName}',
    ar: 'زال الخطر عن {personName}',
  },
});
