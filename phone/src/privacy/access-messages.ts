import { defineMessages } from '@safety/core/i18n';

export const accessMessages = defineMessages({
  accessChanged: {
    en: 'Someone has gained access to your position',
    fr: 'Quelqu’un a obtenu l’accès à votre position',
    es: 'Alguien ha obtenido acceso a su ubicación',
    ar: 'حصل أحدهم على إمكانية رؤية موقعك',
  },
  recentChanges: {
    en: 'New access in the last 30 days',
    fr: 'Nouveaux accès depuis 30 jours',
    es: 'Nuevos accesos en los últimos 30 días',
    ar: 'صلاحيات جديدة خلال آخر 30 يومًا',
  },
  recentChangesFootnote: {
    en: 'Whoever signs in to an account sees what that account sees. Access that has since ended is listed too.',
    fr: 'Qui se connecte à un compte voit ce que voit ce compte. Les accès retirés depuis figurent aussi ici.',
    es: 'Quien inicia sesión en una cuenta ve lo que ve esa cuenta. También figuran los accesos ya retirados.',
    ar: 'من يسجّل الدخول إلى حساب يرى ما يراه ذلك الحساب. وتظهر هنا أيضًا الصلاحيات التي انتهت بعد ذلك.',
  },
  gainedAccess: {
    en: 'Access given to {names}',
    fr: 'Accès donné à {names}',
    es: 'Acceso concedido a {names}',
    ar: 'مُنحت الصلاحية إلى {names}',
  },
  webhooks: {
    en: 'Connected services',
    fr: 'Services connectés',
    es: 'Servicios conectados',
    ar: 'الخدمات المتصلة',
  },
  smsGateway: {
    en: 'SMS provider',
    fr: 'Fournisseur de SMS',
    es: 'Proveedor de SMS',
    ar: 'مزوّد رسائل نصية',
  },
  voiceService: {
    en: 'Call provider',
    fr: 'Fournisseur d’appels',
    es: 'Proveedor de llamadas',
    ar: 'مزوّد مكالمات هاتفية',
  },
  webhooksSee: {
    en: 'Your name, phone number and position in an emergency, even off duty.',
    fr: 'Votre nom, votre numéro et votre position en cas d’urgence, même hors service.',
    es: 'Su nombre, teléfono y ubicación en una emergencia, incluso fuera de servicio.',
    ar: 'اسمك ورقم هاتفك وموقعك في حالة الطوارئ، حتى خارج الدوام.',
  },
  sosReaders: {
    en: 'Its coordinates stay visible to {names}',
    fr: 'Ses coordonnées restent visibles pour {names}',
    es: 'Sus coordenadas siguen visibles para {names}',
    ar: 'تبقى إحداثياتها ظاهرة لدى {names}',
  },
});

/** By `AccountChange`. */
export const accountChangeMessages = defineMessages({
  password: {
    en: '{admin} set the password of {names}',
    fr: '{admin} a défini le mot de passe de {names}',
    es: '{admin} estableció la contraseña de {names}',
    ar: 'عيّن {admin} كلمة مرور {names}',
  },
  link: {
    en: '{admin} was shown a link that sets the password of {names}',
    fr: '{admin} a vu un lien qui définit le mot de passe de {names}',
    es: '{admin} vio un enlace que establece la contraseña de {names}',
    ar: 'اطّلع {admin} على رابط يعيّن كلمة مرور {names}',
  },
  email: {
    en: 'The email address with which {names} signs in was changed',
    fr: 'L’adresse e-mail de connexion de {names} a été modifiée',
    es: 'Se cambió el correo con el que {names} inicia sesión',
    ar: 'تغيّر البريد الإلكتروني الذي يسجّل به {names} الدخول',
  },
  phone: {
    en: 'The phone number of {names} was changed',
    fr: 'Le numéro de téléphone de {names} a été modifié',
    es: 'Se cambió el número de teléfono de {names}',
    ar: 'تغيّر رقم هاتف {names}',
  },
  companyAccount: {
    en: 'Company sign-in was used for the first time on the account of {names}',
    fr: 'La connexion d’entreprise a servi pour la première fois sur le compte de {names}',
    es: 'Se usó el acceso corporativo por primera vez en la cuenta de {names}',
    ar: 'استُخدم الدخول بحساب المؤسسة لأول مرة على حساب {names}',
  },
  secondFactor: {
    en: 'The two-step sign-in of {names} was reset',
    fr: 'La connexion en deux étapes de {names} a été réinitialisée',
    es: 'Se restableció el inicio de sesión en dos pasos de {names}',
    ar: 'أُعيد ضبط تسجيل الدخول بخطوتين لدى {names}',
  },
});
