import { defineMessages } from '../i18n';

export const emergencyRefusals = defineMessages({
  pinMissing: {
    en: 'Enter your PIN to do this.',
    fr: 'Saisissez votre code PIN pour continuer.',
    es: 'Introduzca su PIN para hacer esto.',
    ar: 'أدخل رمزك السري لفعل هذا.',
  },
  pinWrong: {
    en: 'That PIN is not right.',
    fr: 'Ce code PIN est incorrect.',
    es: 'Ese PIN no es correcto.',
    ar: 'الرمز السري غير صحيح.',
  },
  pinUncheckable: {
    en: 'The server cannot check your PIN, so this was not accepted. Call your team, and ask an admin to reset your PINs.',
    fr: 'Le serveur ne peut pas vérifier votre code PIN : ceci n’a pas été accepté. Appelez votre équipe et demandez à un administrateur de réinitialiser vos codes PIN.',
    es: 'El servidor no puede comprobar su PIN, así que esto no se aceptó. Llame a su equipo y pida a un administrador que restablezca sus PIN.',
    ar: 'يتعذّر على الخادم التحقق من رمزك السري، لذا لم يُقبل هذا. اتصل بفريقك واطلب من المسؤول إعادة تعيين رمزيك.',
  },
  alreadyClosed: {
    en: 'This emergency is already closed.',
    fr: 'Cette urgence est déjà clôturée.',
    es: 'Esta emergencia ya está cerrada.',
    ar: 'حالة الطوارئ هذه مغلقة بالفعل.',
  },
  passedToOthers: {
    en: 'This emergency has passed to others.',
    fr: 'Cette urgence a été confiée à d’autres personnes.',
    es: 'Esta emergencia ha pasado a otras personas.',
    ar: 'انتقلت حالة الطوارئ هذه إلى آخرين.',
  },
  notHolder: {
    en: 'You do not hold this emergency. Look at it again, and acknowledge it first.',
    fr: 'Vous n’avez pas cette urgence en charge. Consultez-la de nouveau et prenez-la d’abord en charge.',
    es: 'Usted no tiene a cargo esta emergencia. Revísela de nuevo y atiéndala primero.',
    ar: 'لست من يتولى حالة الطوارئ هذه. راجعها مجددًا وأكّد استلامها أولًا.',
  },
  cannotTakeOver: {
    en: 'That person cannot take over this emergency. It is still with you.',
    fr: 'Cette personne ne peut pas reprendre cette urgence. Vous en avez toujours la charge.',
    es: 'Esa persona no puede asumir esta emergencia. Sigue a su cargo.',
    ar: 'لا يمكن لهذا الشخص تولّي حالة الطوارئ هذه. ما زالت لديك.',
  },
});
