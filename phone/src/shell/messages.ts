import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  saveFailed: {
    en: 'Not saved. Free some storage on this phone and try again.',
    fr: 'Non enregistré. Libérez de l’espace sur ce téléphone et réessayez.',
    es: 'No se guardó. Libere espacio en este teléfono y vuelva a intentarlo.',
    ar: 'لم يتم الحفظ. أفرغ بعض المساحة على هذا الهاتف وحاول مجددًا.',
  },
  serverUnreachable: {
    en: 'Can’t reach the server. Check your connection and try again.',
    fr: 'Serveur injoignable. Vérifiez votre connexion et réessayez.',
    es: 'No se puede conectar con el servidor. Revise su conexión y vuelva a intentarlo.',
    ar: 'تعذّر الوصول إلى الخادم. تحقق من اتصالك وحاول مجددًا.',
  },
  unexpectedError: {
    en: 'Something went wrong. Try again in a moment.',
    fr: 'Une erreur s’est produite. Réessayez dans un instant.',
    es: 'Algo salió mal. Vuelva a intentarlo en un momento.',
    ar: 'حدث خطأ. حاول مجددًا بعد قليل.',
  },
  screenFailed: {
    en: 'This screen stopped working',
    fr: 'Cet écran ne fonctionne plus',
    es: 'Esta pantalla dejó de funcionar',
    ar: 'توقفت هذه الشاشة عن العمل',
  },
  screenFailedHint: {
    en: 'Anything waiting to be sent is kept, and a running timer carries on.',
    fr: 'Les envois en attente sont conservés et un minuteur en cours continue.',
    es: 'Lo pendiente de envío se conserva y un temporizador en marcha continúa.',
    ar: 'كل ما ينتظر الإرسال محفوظ، وأي مؤقت قيد التشغيل سيستمر.',
  },
  emergencyChannel: { en: 'Emergencies', fr: 'Urgences', es: 'Emergencias', ar: 'حالات الطوارئ' },
  highChannel: {
    en: 'Requests, reminders and nearby incidents',
    fr: 'Demandes, rappels et incidents proches',
    es: 'Solicitudes, recordatorios e incidentes cercanos',
    ar: 'الطلبات والتذكيرات والحوادث القريبة',
  },
  normalChannel: {
    en: 'Other updates',
    fr: 'Autres informations',
    es: 'Otras novedades',
    ar: 'تحديثات أخرى',
  },
  continue: { en: 'Continue', fr: 'Continuer', es: 'Continuar', ar: 'متابعة' },
  notNow: { en: 'Not now', fr: 'Plus tard', es: 'Ahora no', ar: 'ليس الآن' },
  allowLocation: {
    en: 'Allow location',
    fr: 'Autoriser la localisation',
    es: 'Permitir la ubicación',
    ar: 'السماح بالوصول إلى الموقع',
  },
  allowBackgroundLocation: {
    en: 'Allow location all the time',
    fr: 'Toujours autoriser la localisation',
    es: 'Permitir la ubicación siempre',
    ar: 'السماح بالوصول إلى الموقع دائمًا',
  },
  allowNotifications: {
    en: 'Allow notifications',
    fr: 'Autoriser les notifications',
    es: 'Permitir las notificaciones',
    ar: 'السماح بالإشعارات',
  },
  allowCamera: {
    en: 'Allow the camera',
    fr: 'Autoriser l’appareil photo',
    es: 'Permitir la cámara',
    ar: 'السماح باستخدام الكاميرا',
  },
  allowPhotoLibrary: {
    en: 'Allow access to photos',
    fr: 'Autoriser l’accès aux photos',
    es: 'Permitir el acceso a las fotos',
    ar: 'السماح بالوصول إلى الصور',
  },
  notDownloaded: {
    en: 'Offline, and not downloaded yet',
    fr: 'Hors ligne, et pas encore téléchargé',
    es: 'Sin conexión y aún sin descargar',
    ar: 'غير متصل، ولم تُنزَّل البيانات بعد',
  },
  cannotOpenApp: {
    en: 'This device cannot do that. Use another one: {detail}',
    fr: 'Cet appareil ne le permet pas. Utilisez-en un autre : {detail}',
    es: 'Este dispositivo no puede hacerlo. Use otro: {detail}',
    ar: 'لا يستطيع هذا الجهاز ذلك. استخدم جهازًا آخر: {detail}',
  },
  notices: { en: 'Notices', fr: 'Avis', es: 'Avisos', ar: 'الإخطارات' },
  moreNotices: {
    en: '{count, number} more notices',
    fr: '{count, number} autres avis',
    es: '{count, number} avisos más',
    ar: 'إخطارات أخرى: {count, number}',
  },
});
