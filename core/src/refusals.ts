import { defineMessages } from './i18n';

/** By `ProblemCode`, for a refusal that has no translation of its own. */
export const genericRefusals = defineMessages({
  invalid: {
    en: 'Some of this could not be accepted. Check it and try again.',
    fr: 'Une partie n’a pas pu être acceptée. Vérifiez, puis réessayez.',
    es: 'No se pudo aceptar una parte. Revíselo e inténtelo de nuevo.',
    ar: 'تعذّر قبول جزء من هذا. راجعه ثم حاول مجددًا.',
  },
  session_expired: {
    en: 'Your session has expired. Sign in again.',
    fr: 'Votre session a expiré. Reconnectez-vous.',
    es: 'Su sesión ha caducado. Vuelva a iniciar sesión.',
    ar: 'انتهت جلستك. سجّل الدخول مجددًا.',
  },
  forbidden: {
    en: 'You don’t have permission to do this.',
    fr: 'Vous n’avez pas l’autorisation de faire cela.',
    es: 'No tiene permiso para hacer esto.',
    ar: 'ليست لديك صلاحية لفعل هذا.',
  },
  not_found: {
    en: 'This was deleted, or is no longer shared with you.',
    fr: 'Cet élément a été supprimé ou n’est plus partagé avec vous.',
    es: 'Esto se eliminó o ya no se comparte con usted.',
    ar: 'حُذف هذا العنصر أو لم يعد متاحًا لك.',
  },
  conflict: {
    en: 'Something changed in the meantime. Check it and try again.',
    fr: 'Quelque chose a changé entre-temps. Vérifiez, puis réessayez.',
    es: 'Algo cambió mientras tanto. Revíselo e inténtelo de nuevo.',
    ar: 'تغيّر شيء في هذه الأثناء. راجعه ثم حاول مجددًا.',
  },
  too_large: {
    en: 'This is too large to send.',
    fr: 'C’est trop volumineux pour être envoyé.',
    es: 'Es demasiado grande para enviarlo.',
    ar: 'الحجم أكبر من أن يُرسل.',
  },
  unsupported_media: {
    en: 'This type of file cannot be sent.',
    fr: 'Ce type de fichier ne peut pas être envoyé.',
    es: 'No se puede enviar este tipo de archivo.',
    ar: 'لا يمكن إرسال هذا النوع من الملفات.',
  },
  rate_limited: {
    en: 'Too many attempts. Wait a few minutes, then try again.',
    fr: 'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
    es: 'Demasiados intentos. Espere unos minutos e inténtelo de nuevo.',
    ar: 'محاولات كثيرة. انتظر بضع دقائق ثم حاول مجددًا.',
  },
});
