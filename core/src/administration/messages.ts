import { defineMessages } from '../i18n';

export const passwordLinkMessages = defineMessages({
  subject: {
    en: 'Set your Workforce Safety password for {orgName}',
    fr: 'Définissez votre mot de passe Workforce Safety pour {orgName}',
    es: 'Establezca su contraseña de Workforce Safety para {orgName}',
    ar: 'عيّن كلمة مرورك في Workforce Safety لدى {orgName}',
  },
  text: {
    en: 'An admin of {orgName} sent you this link to set the password of {email}:\n\n{url}\n\nIt works once and expires in {days} days. Then sign in to the Workforce Safety app on your phone.',
    fr: 'Un administrateur de {orgName} vous envoie ce lien pour définir le mot de passe de {email} :\n\n{url}\n\nIl ne fonctionne qu’une fois et expire dans {days} jours. Connectez-vous ensuite à l’application Workforce Safety sur votre téléphone.',
    es: 'Un administrador de {orgName} le envía este enlace para establecer la contraseña de {email}:\n\n{url}\n\nFunciona una sola vez y caduca en {days} días. Después, inicie sesión en la aplicación Workforce Safety de su teléfono.',
    ar: 'أرسل إليك أحد مسؤولي {orgName} هذا الرابط لتعيين كلمة مرور {email}:\n\n{url}\n\nيعمل الرابط مرة واحدة وتنتهي صلاحيته بعد {days} أيام. بعد ذلك سجّل الدخول إلى تطبيق Workforce Safety على هاتفك.',
  },
});
