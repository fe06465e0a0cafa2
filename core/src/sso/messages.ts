import { defineMessages } from '../i18n';

export const ssoRefusals = defineMessages({
  notSetUp: {
    en: 'Company sign-in is not set up for this email address. Check it, or use your password.',
    fr: 'La connexion d’entreprise n’est pas configurée pour cette adresse e-mail. Vérifiez-la ou utilisez votre mot de passe.',
    es: 'El acceso corporativo no está configurado para este correo. Revíselo o use su contraseña.',
    ar: 'الدخول بحساب المؤسسة غير مُعدّ لهذا البريد الإلكتروني. تحقّق منه أو استخدم كلمة المرور.',
  },
  required: {
    en: 'Your organization does not accept passwords here. Use company sign-in.',
    fr: 'Votre organisation n’accepte pas de mot de passe ici. Utilisez la connexion d’entreprise.',
    es: 'Su organización no acepta contraseñas aquí. Use el acceso corporativo.',
    ar: 'لا تقبل منظمتك كلمات المرور هنا. استخدم الدخول بحساب المؤسسة.',
  },
  expired: {
    en: 'This sign-in took too long or was already used. Start again.',
    fr: 'Cette connexion a pris trop de temps ou a déjà servi. Recommencez.',
    es: 'Este inicio de sesión tardó demasiado o ya se usó. Empiece de nuevo.',
    ar: 'استغرق تسجيل الدخول وقتًا طويلًا أو سبق استخدامه. ابدأ من جديد.',
  },
  denied: {
    en: 'Your company’s sign-in service did not let you in. Try again, or ask your administrator.',
    fr: 'Le service de connexion de votre entreprise a refusé l’accès. Réessayez ou contactez votre administrateur.',
    es: 'El servicio de acceso de su empresa no le dejó entrar. Inténtelo de nuevo o consulte a su administrador.',
    ar: 'لم تسمح لك خدمة الدخول في مؤسستك بالدخول. حاول مجددًا أو تواصل مع المسؤول.',
  },
  providerFailed: {
    en: 'Your company’s sign-in service is not working. Try again, and tell your administrator if it goes on.',
    fr: 'Le service de connexion de votre entreprise ne fonctionne pas. Réessayez, et prévenez votre administrateur si cela continue.',
    es: 'El servicio de acceso de su empresa no funciona. Inténtelo de nuevo y avise a su administrador si continúa.',
    ar: 'خدمة الدخول في مؤسستك لا تعمل. حاول مجددًا، وأبلغ المسؤول إن استمر ذلك.',
  },
  noAccount: {
    en: 'Your organization has not set up this account.',
    fr: 'Votre organisation n’a pas configuré ce compte.',
    es: 'Su organización no ha configurado esta cuenta.',
    ar: 'لم تُعِدّ منظمتك هذا الحساب.',
  },
  otherAccount: {
    en: 'That company account belongs to another email address. Try again with your own.',
    fr: 'Ce compte d’entreprise correspond à une autre adresse e-mail. Réessayez avec le vôtre.',
    es: 'Esa cuenta corporativa corresponde a otra dirección de correo. Inténtelo de nuevo con la suya.',
    ar: 'حساب المؤسسة هذا يخص عنوان بريد آخر. حاول مجددًا بحسابك.',
  },
  linkedElsewhere: {
    en: 'Your account is linked to another company account. Ask your administrator to unlink it.',
    fr: 'Votre compte est lié à un autre compte d’entreprise. Demandez à votre administrateur de le dissocier.',
    es: 'Su cuenta está vinculada a otra cuenta corporativa. Pida a su administrador que la desvincule.',
    ar: 'حسابك مرتبط بحساب مؤسسة آخر. اطلب من المسؤول إلغاء الربط.',
  },
});

export const linkNoticeMessages = defineMessages({
  subject: {
    en: 'A company account now opens your Workforce Safety account',
    fr: 'Un compte d’entreprise ouvre désormais votre compte Workforce Safety',
    es: 'Una cuenta corporativa ya abre su cuenta de Workforce Safety',
    ar: 'أصبح حساب مؤسسة يفتح حسابك في Workforce Safety',
  },
  text: {
    en: 'Someone signed in to your account at {orgName} through {host} for the first time. If that was not you, tell your manager and your IT team now.',
    fr: 'Quelqu’un s’est connecté pour la première fois à votre compte chez {orgName} via {host}. Si ce n’était pas vous, prévenez tout de suite votre responsable et votre service informatique.',
    es: 'Alguien entró por primera vez en su cuenta de {orgName} a través de {host}. Si no fue usted, avise ahora a su responsable y a su equipo de informática.',
    ar: 'سجّل شخص الدخول لأول مرة إلى حسابك لدى {orgName} عبر {host}. إن لم تكن أنت، فأبلغ مديرك وفريق تقنية المعلومات الآن.',
  },
});
