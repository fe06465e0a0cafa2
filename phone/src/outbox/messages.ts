import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  setAside: {
    en: 'Saved by another version of the app',
    fr: 'Enregistré par une autre version de l’application',
    es: 'Guardado por otra versión de la aplicación',
    ar: 'حُفظ بإصدار آخر من التطبيق',
  },
  setAsideHint: {
    en: 'This version cannot send it. Update the app to send it, or do it again.',
    fr: 'Cette version ne peut pas l’envoyer. Mettez l’application à jour ou recommencez.',
    es: 'Esta versión no puede enviarlo. Actualice la aplicación o vuelva a hacerlo.',
    ar: 'لا يستطيع هذا الإصدار إرساله. حدّث التطبيق لإرساله أو أعد الإجراء.',
  },
  setAsideCount: {
    en: 'Saved items that cannot be sent: {count}',
    fr: 'Éléments enregistrés impossibles à envoyer : {count}',
    es: 'Elementos guardados que no se pueden enviar: {count}',
    ar: 'عناصر محفوظة يتعذر إرسالها: {count}',
  },
  offline: {
    en: 'Offline – showing cached data',
    fr: 'Hors ligne – données en cache',
    es: 'Sin conexión – mostrando datos guardados',
    ar: 'غير متصل – تُعرض البيانات المحفوظة',
  },
  waitingToSend: {
    en: 'Waiting to send',
    fr: 'En attente d’envoi',
    es: 'Pendiente de envío',
    ar: 'في انتظار الإرسال',
  },
  nothingWaiting: {
    en: 'Nothing is waiting',
    fr: 'Rien en attente',
    es: 'No hay nada pendiente',
    ar: 'لا شيء في الانتظار',
  },
  nothingWaitingHint: {
    en: 'What you do while offline is kept here and sent when the connection returns.',
    fr: 'Vos actions hors ligne sont conservées ici et envoyées au retour de la connexion.',
    es: 'Lo que haga sin conexión se guarda aquí y se envía cuando vuelva la conexión.',
    ar: 'ما تقوم به دون اتصال يُحفظ هنا ويُرسل عند عودة الاتصال.',
  },
  notAccepted: { en: 'Not accepted', fr: 'Refusé', es: 'No aceptado', ar: 'لم يُقبل' },
  unsentCount: {
    en: '{count, number} not sent',
    fr: '{count, plural, one {# non envoyé} other {# non envoyés}}',
    es: '{count, number} sin enviar',
    ar: 'غير مرسَل: {count, number}',
  },
  uploadProgress: {
    en: 'Sending {fraction, number, percent}',
    fr: 'Envoi {fraction, number, percent}',
    es: 'Enviando {fraction, number, percent}',
    ar: 'جارٍ الإرسال {fraction, number, percent}',
  },
  sendNow: { en: 'Send now', fr: 'Envoyer maintenant', es: 'Enviar ahora', ar: 'إرسال الآن' },
  stillWaiting: {
    en: 'Not everything could be sent. The app keeps trying.',
    fr: 'Tout n’a pas pu être envoyé. L’application continue d’essayer.',
    es: 'No se pudo enviar todo. La aplicación sigue intentándolo.',
    ar: 'تعذّر إرسال بعض العناصر. سيواصل التطبيق المحاولة.',
  },
  dismiss: { en: 'Dismiss', fr: 'Ignorer', es: 'Descartar', ar: 'تجاهل' },
  unnamedWrite: { en: 'Update', fr: 'Mise à jour', es: 'Actualización', ar: 'تحديث' },
  forbidden: {
    en: 'You don’t have permission to do this: {label}',
    fr: 'Vous n’avez pas l’autorisation nécessaire : {label}',
    es: 'No tiene permiso para hacer esto: {label}',
    ar: 'ليست لديك صلاحية للقيام بهذا: {label}',
  },
  refusedCount: {
    en: '{count, plural, one {# item was} other {# items were}} not accepted by the server',
    fr: '{count, plural, one {# élément refusé} other {# éléments refusés}} par le serveur',
    es: 'El servidor no aceptó {count, plural, one {# elemento} other {# elementos}}',
    ar: 'عناصر لم يقبلها الخادم: {count, number}',
  },
  signOutWarning: {
    en: '{count, plural, one {# item has not been sent. It stays} other {# items have not been sent. They stay}} on this phone until you sign in here again.',
    fr: '{count, plural, one {# élément n’a pas été envoyé. Il reste} other {# éléments n’ont pas été envoyés. Ils restent}} sur ce téléphone jusqu’à votre reconnexion.',
    es: '{count, plural, one {# elemento no se ha enviado. Se queda} other {# elementos no se han enviado. Se quedan}} en este teléfono hasta que vuelva a iniciar sesión aquí.',
    ar: 'عناصر لم تُرسل: {count, number}. ستبقى على هذا الهاتف حتى تسجّل الدخول عليه مجددًا.',
  },
  refusedWrite: { en: 'Refused: {name}', fr: 'Refus : {name}', es: 'Rechazo: {name}', ar: 'مرفوض: {name}' },
});
