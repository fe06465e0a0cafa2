import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  changePassword: {
    en: 'Change password',
    fr: 'Changer le mot de passe',
    es: 'Cambiar la contraseña',
    ar: 'تغيير كلمة المرور',
  },
  otherDevices: {
    en: 'This phone stays signed in. Your other devices keep only SOS and timers until you sign in there again.',
    fr: 'Ce téléphone reste connecté. Vos autres appareils ne gardent que le SOS et le minuteur jusqu’à votre reconnexion.',
    es: 'Este teléfono mantiene la sesión. Sus otros dispositivos solo conservan el SOS y el temporizador hasta que vuelva a iniciar sesión en ellos.',
    ar: 'يبقى هذا الهاتف مسجّل الدخول، وتحتفظ أجهزتك الأخرى بالاستغاثة والمؤقت فقط حتى تسجّل الدخول عليها مجددًا.',
  },
  currentPassword: {
    en: 'Current password',
    fr: 'Mot de passe actuel',
    es: 'Contraseña actual',
    ar: 'كلمة المرور الحالية',
  },
  newPassword: {
    en: 'New password',
    fr: 'Nouveau mot de passe',
    es: 'Contraseña nueva',
    ar: 'كلمة المرور الجديدة',
  },
  repeatedPassword: {
    en: 'Type it again',
    fr: 'Saisissez-le à nouveau',
    es: 'Escríbala de nuevo',
    ar: 'أعد كتابتها',
  },
  lengthRule: {
    en: 'Use at least {count} characters.',
    fr: 'Utilisez au moins {count} caractères.',
    es: 'Use al menos {count} caracteres.',
    ar: 'استخدم {count} أحرف على الأقل.',
  },
  passwordsDiffer: {
    en: 'The two passwords differ.',
    fr: 'Les deux mots de passe sont différents.',
    es: 'Las dos contraseñas no coinciden.',
    ar: 'كلمتا المرور غير متطابقتين.',
  },
  passwordChanged: {
    en: 'Password changed',
    fr: 'Mot de passe modifié',
    es: 'Contraseña cambiada',
    ar: 'تم تغيير كلمة المرور',
  },
});
