import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  title: {
    en: 'Two-step sign-in',
    fr: 'Connexion en deux étapes',
    es: 'Inicio de sesión en dos pasos',
    ar: 'تسجيل الدخول بخطوتين',
  },
  explanation: {
    en: 'After your password, signing in asks for a code from an authenticator app. An SOS never does.',
    fr: 'Après votre mot de passe, la connexion demande le code d’une application d’authentification. Un SOS n’en demande jamais.',
    es: 'Después de su contraseña, al iniciar sesión se pide un código de una aplicación de autenticación. Un SOS nunca lo pide.',
    ar: 'بعد كلمة المرور، يطلب تسجيل الدخول رمزًا من تطبيق مصادقة. أما الاستغاثة فلا تطلبه أبدًا.',
  },
  isOn: {
    en: 'Two-step sign-in is on',
    fr: 'La connexion en deux étapes est activée',
    es: 'El inicio de sesión en dos pasos está activado',
    ar: 'تسجيل الدخول بخطوتين مفعّل',
  },
  isOff: {
    en: 'Two-step sign-in is off',
    fr: 'La connexion en deux étapes est désactivée',
    es: 'El inicio de sesión en dos pasos está desactivado',
    ar: 'تسجيل الدخول بخطوتين متوقف',
  },
  codesLeft: {
    en: 'Recovery codes left: {total}',
    fr: 'Codes de secours restants : {total}',
    es: 'Códigos de recuperación restantes: {total}',
    ar: 'رموز الاسترداد المتبقية: {total}',
  },
  setUp: { en: 'Set up', fr: 'Configurer', es: 'Configurar', ar: 'إعداد' },
  replace: {
    en: 'Replace app and codes',
    fr: 'Remplacer l’application et les codes',
    es: 'Cambiar la aplicación y los códigos',
    ar: 'استبدال التطبيق والرموز',
  },
  turnOn: { en: 'Turn on', fr: 'Activer', es: 'Activar', ar: 'تفعيل' },
  turnOff: { en: 'Turn off', fr: 'Désactiver', es: 'Desactivar', ar: 'إيقاف' },
  code: { en: 'Code', fr: 'Code', es: 'Código', ar: 'الرمز' },
  recoveryCode: {
    en: 'Recovery code',
    fr: 'Code de secours',
    es: 'Código de recuperación',
    ar: 'رمز الاسترداد',
  },
  switchToRecoveryCode: {
    en: 'Use a recovery code',
    fr: 'Utiliser un code de secours',
    es: 'Usar un código de recuperación',
    ar: 'استخدام رمز استرداد',
  },
  switchToApp: {
    en: 'Use the authenticator app',
    fr: 'Utiliser l’application d’authentification',
    es: 'Usar la aplicación de autenticación',
    ar: 'استخدام تطبيق المصادقة',
  },
  addToApp: {
    en: 'Add to authenticator app',
    fr: 'Ajouter à l’application d’authentification',
    es: 'Añadir a la aplicación de autenticación',
    ar: 'إضافة إلى تطبيق المصادقة',
  },
  noApp: {
    en: 'No authenticator app opened. Install one, or type the key into it.',
    fr: 'Aucune application d’authentification ne s’est ouverte. Installez-en une, ou saisissez-y la clé.',
    es: 'No se abrió ninguna aplicación de autenticación. Instale una o escriba la clave en ella.',
    ar: 'لم يُفتح أي تطبيق مصادقة. ثبّت تطبيقًا، أو اكتب المفتاح فيه.',
  },
  setupKey: {
    en: 'Or type this key into it',
    fr: 'Ou saisissez-y cette clé',
    es: 'O escriba esta clave en ella',
    ar: 'أو اكتب هذا المفتاح فيه',
  },
  recoveryCodes: {
    en: 'Recovery codes',
    fr: 'Codes de secours',
    es: 'Códigos de recuperación',
    ar: 'رموز الاسترداد',
  },
  recoveryCodesHint: {
    en: 'Keep these somewhere other than this phone. Each signs you in once without the app, and they are shown only now.',
    fr: 'Conservez-les ailleurs que sur ce téléphone. Chacun vous connecte une fois sans l’application. Ils ne sont affichés que maintenant.',
    es: 'Guárdelos fuera de este teléfono. Cada uno sirve para entrar una vez sin la aplicación, y solo se muestran ahora.',
    ar: 'احفظها في مكان غير هذا الهاتف. كل رمز يتيح الدخول مرة واحدة دون التطبيق، ولن تُعرض إلا الآن.',
  },
});
