import { defineMessages } from '../i18n';

export const passwordLinkMessages = defineMessages({
  subject: {
    en: 'Set your Workforce Safety password for {orgName}',
    fr: 'Définissez votre mot de passe Workforce Safety pour {orgName}',
    es: 'Establezca su contraseña de Workforce Safety para {orgName}',
    ar: 'عيّن كلمة مرورك في Workforce Safety لدى {orgName}',
  },
  resetText: {
    en: 'Someone asked to reset the password of {email}. If it was you, set a new one here:\n\n{url}\n\nThe link works once and expires in {minutes} minutes. Your devices then keep only SOS and timers, so sign in again on your phone. If it was not you, ignore this email.',
    fr: 'Quelqu’un a demandé à réinitialiser le mot de passe de {email}. Si c’est vous, définissez-en un nouveau ici :\n\n{url}\n\nLe lien ne fonctionne qu’une fois et expire dans {minutes} minutes. Vos appareils ne gardent alors que le SOS et le minuteur : reconnectez-vous ensuite sur votre téléphone. Si ce n’est pas vous, ignorez cet e-mail.',
    es: 'Alguien pidió restablecer la contraseña de {email}. Si fue usted, establezca una nueva aquí:\n\n{url}\n\nEl enlace funciona una sola vez y caduca en {minutes} minutos. Después, sus dispositivos solo conservan el SOS y el temporizador, así que vuelva a iniciar sesión en su teléfono. Si no fue usted, ignore este correo.',
    ar: 'طلب أحدهم إعادة تعيين كلمة مرور {email}. إن كنت أنت، فعيّن كلمة جديدة من هنا:\n\n{url}\n\nيعمل الرابط مرة واحدة وتنتهي صلاحيته بعد {minutes} دقيقة. بعد استخدامه تحتفظ أجهزتك بالاستغاثة والمؤقت فقط، فسجّل الدخول مجددًا على هاتفك. إن لم تكن أنت، فتجاهل هذه الرسالة.',
  },
  text: {
    en: 'An admin of {orgName} sent you this link to set the password of {email}:\n\n{url}\n\nIt works once and expires in {days} days. Then sign in to the Workforce Safety app on your phone.',
    fr: 'Un administrateur de {orgName} vous envoie ce lien pour définir le mot de passe de {email} :\n\n{url}\n\nIl ne fonctionne qu’une fois et expire dans {days} jours. Connectez-vous ensuite à l’application Workforce Safety sur votre téléphone.',
    es: 'Un administrador de {orgName} le envía este enlace para establecer la contraseña de {email}:\n\n{url}\n\nFunciona una sola vez y caduca en {days} días. Después, inicie sesión en la aplicación Workforce Safety de su teléfono.',
    ar: 'أرسل إليك أحد مسؤولي {orgName} هذا الرابط لتعيين كلمة مرور {email}:\n\n{url}\n\nيعمل الرابط مرة واحدة وتنتهي صلاحيته بعد {days} أيام. بعد ذلك سجّل الدخول إلى تطبيق Workforce Safety على هاتفك.',
  },
});
