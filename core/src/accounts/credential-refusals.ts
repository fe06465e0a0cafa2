import { defineMessages } from '../i18n';

export const credentialRefusals = defineMessages({
  passwordCommon: {
    en: 'This password is too easy to guess. Try a few unrelated words.',
    fr: 'Ce mot de passe est trop facile à deviner. Essayez quelques mots sans rapport entre eux.',
    es: 'Esta contraseña es demasiado fácil de adivinar. Pruebe con varias palabras sin relación.',
    ar: 'يسهل تخمين كلمة المرور هذه. جرّب بضع كلمات لا صلة بينها.',
  },
  passwordWrong: {
    en: 'This is not your current password.',
    fr: 'Ce n’est pas votre mot de passe actuel.',
    es: 'Esta no es su contraseña actual.',
    ar: 'هذه ليست كلمة مرورك الحالية.',
  },
  passwordMissing: {
    en: 'Enter your current password to change this.',
    fr: 'Saisissez votre mot de passe actuel pour modifier ceci.',
    es: 'Introduzca su contraseña actual para cambiar esto.',
    ar: 'أدخل كلمة مرورك الحالية لتغيير هذا.',
  },
  noPassword: {
    en: 'You have no password here, because you sign in through your organization.',
    fr: 'Vous n’avez pas de mot de passe ici, car vous vous connectez via votre organisation.',
    es: 'No tiene contraseña aquí porque inicia sesión a través de su organización.',
    ar: 'ليست لديك كلمة مرور هنا لأنك تسجّل الدخول عبر منظمتك.',
  },
  codeMissing: {
    en: 'Enter the code from your authenticator app.',
    fr: 'Saisissez le code de votre application d’authentification.',
    es: 'Introduzca el código de su aplicación de autenticación.',
    ar: 'أدخل الرمز من تطبيق المصادقة.',
  },
  codeWrong: {
    en: 'That code is wrong, or has been used. Wait for the next one.',
    fr: 'Ce code est incorrect ou a déjà servi. Attendez le suivant.',
    es: 'Ese código es incorrecto o ya se usó. Espere al siguiente.',
    ar: 'هذا الرمز خاطئ أو سبق استخدامه. انتظر الرمز التالي.',
  },
  recoveryCodeWrong: {
    en: 'That recovery code is wrong, or has been used. Check it, or try another.',
    fr: 'Ce code de secours est incorrect ou a déjà servi. Vérifiez-le ou essayez-en un autre.',
    es: 'Ese código de recuperación es incorrecto o ya se usó. Revíselo o pruebe con otro.',
    ar: 'رمز الاسترداد هذا خاطئ أو سبق استخدامه. تحقق منه أو جرّب رمزًا آخر.',
  },
  codeThrottled: {
    en: 'Too many wrong codes. Use a recovery code, or try again in 15 minutes.',
    fr: 'Trop de codes incorrects. Utilisez un code de secours, ou réessayez dans 15 minutes.',
    es: 'Demasiados códigos incorrectos. Use un código de recuperación o inténtelo en 15 minutos.',
    ar: 'رموز خاطئة كثيرة. استخدم رمز استرداد، أو حاول بعد 15 دقيقة.',
  },
  codeUncheckable: {
    en: 'The server cannot check your app’s codes. Use a recovery code, or ask an admin to reset your two-step sign-in.',
    fr: 'Le serveur ne peut pas vérifier les codes de votre application. Utilisez un code de secours, ou demandez à un administrateur de réinitialiser votre connexion en deux étapes.',
    es: 'El servidor no puede comprobar los códigos de su aplicación. Use un código de recuperación o pida a un administrador que restablezca su inicio de sesión en dos pasos.',
    ar: 'يتعذّر على الخادم التحقق من رموز تطبيقك. استخدم رمز استرداد، أو اطلب من المسؤول إعادة تعيين تسجيل الدخول بخطوتين.',
  },
  secondFactorRequired: {
    en: 'Your organization requires two-step sign-in for your role.',
    fr: 'Votre organisation exige la connexion en deux étapes pour votre rôle.',
    es: 'Su organización exige el inicio de sesión en dos pasos para su función.',
    ar: 'تشترط منظمتك تسجيل الدخول بخطوتين لدورك.',
  },
  resetUnavailable: {
    en: 'This server sends no password emails. Ask an admin for a password link.',
    fr: 'Ce serveur n’envoie pas d’e-mails de mot de passe. Demandez un lien à un administrateur.',
    es: 'Este servidor no envía correos de contraseña. Pida un enlace a un administrador.',
    ar: 'لا يرسل هذا الخادم رسائل كلمات المرور. اطلب رابطًا من المسؤول.',
  },
});
