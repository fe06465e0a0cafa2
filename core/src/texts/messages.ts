import { defineMessages } from '../i18n';

export const textMessages = defineMessages({
  texts: { en: 'Texts', fr: 'SMS', es: 'Mensajes SMS', ar: 'الرسائل النصية' },
  lockScreen: {
    en: 'A text is waiting to be read. Open the app.',
    fr: 'Un SMS attend d’être lu. Ouvrez l’application.',
    es: 'Hay un SMS sin leer. Abra la aplicación.',
    ar: 'رسالة نصية بانتظار القراءة. افتح التطبيق.',
  },
  title: {
    en: 'Text from {sender}',
    fr: 'SMS de {sender}',
    es: 'SMS de {sender}',
    ar: 'رسالة نصية من \u2068{sender}\u2069',
  },
  callForHelpTitle: {
    en: 'Call for help from unknown number {sender}',
    fr: 'Appel à l’aide du numéro inconnu {sender}',
    es: 'Petición de ayuda del número desconocido {sender}',
    ar: 'طلب مساعدة من رقم غير معروف \u2068{sender}\u2069',
  },
  unverified: { en: 'Unverified', fr: 'Non vérifié', es: 'Sin verificar', ar: 'غير موثّقة' },
  unverifiedFrom: {
    en: 'Unverified, from {number}',
    fr: 'Non vérifié, du {number}',
    es: 'Sin verificar, de {number}',
    ar: 'غير موثّقة، من \u2066{number}\u2069',
  },
  signed: { en: 'From their app', fr: 'Depuis son application', es: 'Desde su aplicación', ar: 'من تطبيقه' },
  saysOk: {
    en: 'Says OK, unconfirmed',
    fr: 'Dit OK, non confirmé',
    es: 'Dice OK, sin confirmar',
    ar: 'يقول إنه بخير، دون تأكيد',
  },
  queued: { en: 'Not sent yet', fr: 'Pas encore envoyé', es: 'Aún no enviado', ar: 'لم تُرسل بعد' },
  sent: { en: 'Sent', fr: 'Envoyé', es: 'Enviado', ar: 'أُرسلت' },
  failed: { en: 'Not delivered', fr: 'Non remis', es: 'No entregado', ar: 'لم تُسلَّم' },
  sendText: { en: 'Send a text', fr: 'Envoyer un SMS', es: 'Enviar un SMS', ar: 'إرسال رسالة نصية' },
  message: { en: 'Message', fr: 'Message', es: 'Mensaje', ar: 'الرسالة' },
  sendHint: {
    en: 'It goes from the organization’s number, and may make their phone sound.',
    fr: 'Il part du numéro de l’organisation et peut faire sonner son téléphone.',
    es: 'Sale del número de la organización y puede hacer sonar su teléfono.',
    ar: 'تُرسل من رقم المؤسسة، وقد تجعل هاتفه يصدر صوتًا.',
  },
  markRead: { en: 'Mark as read', fr: 'Marquer comme lu', es: 'Marcar como leído', ar: 'وضع علامة مقروءة' },
  unread: { en: 'Unread', fr: 'Non lu', es: 'Sin leer', ar: 'غير مقروءة' },
  unreadHint: {
    en: 'More people are alerted until someone marks it as read or answers it.',
    fr: 'D’autres personnes sont alertées tant que personne ne l’a marqué comme lu ou n’y a répondu.',
    es: 'Se avisa a más personas hasta que alguien lo marque como leído o lo responda.',
    ar: 'يُنبَّه مزيد من الأشخاص حتى يضع أحدهم علامة مقروءة أو يرد عليها.',
  },
  unreadCount: {
    en: 'Senders with unread texts: {count}',
    fr: 'Expéditeurs avec des SMS non lus : {count}',
    es: 'Remitentes con SMS sin leer: {count}',
    ar: 'مرسلون لديهم رسائل غير مقروءة: {count}',
  },
  readBy: { en: 'Read by {name}', fr: 'Lu par {name}', es: 'Leído por {name}', ar: 'قرأها {name}' },
});
