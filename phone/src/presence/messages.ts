import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  trackingTitle: {
    en: 'Using your location',
    fr: 'Votre position est utilisée',
    es: 'Usando su ubicación',
    ar: 'يجري استخدام موقعك',
  },
});

/** By `TrackingReason`. */
export const trackingReasonMessages = defineMessages({
  emergency: {
    en: 'Your emergency is open.',
    fr: 'Votre urgence est en cours.',
    es: 'Su emergencia sigue abierta.',
    ar: 'حالة الطوارئ الخاصة بك مفتوحة.',
  },
  timer: {
    en: 'Your safety timer is running.',
    fr: 'Votre minuteur de sécurité est en cours.',
    es: 'Su temporizador de seguridad está en marcha.',
    ar: 'مؤقت السلامة الخاص بك يعمل.',
  },
  // Also a tracking notice, so it must stay true once the alarm is sent.
  emergencyUnsent: {
    en: 'Your alarm may not be sent yet. Check it in the app.',
    fr: 'Votre alarme n’est peut-être pas encore envoyée. Vérifiez dans l’application.',
    es: 'Puede que su alarma aún no se haya enviado. Compruébelo en la aplicación.',
    ar: 'ربما لم يُرسل إنذارك بعد. تحقق منه في التطبيق.',
  },
  journey: {
    en: 'You are on a journey.',
    fr: 'Vous êtes en trajet.',
    es: 'Está en un viaje.',
    ar: 'أنت في رحلة.',
  },
  journeyUnsent: {
    en: 'Your journey is not sent yet, so nobody is watching it.',
    fr: 'Votre trajet n’est pas encore envoyé : personne ne le surveille.',
    es: 'Su viaje aún no se ha enviado: nadie lo vigila.',
    ar: 'لم تُرسل رحلتك بعد، ولا أحد يراقبها.',
  },
  timerUnsent: {
    en: 'Your timer is not sent yet, so nobody is watching it.',
    fr: 'Votre minuteur n’est pas encore envoyé : personne ne le surveille.',
    es: 'Su temporizador aún no se ha enviado: nadie lo vigila.',
    ar: 'لم يُرسل مؤقتك بعد، ولا أحد يراقبه.',
  },
  geofence: {
    en: 'A geofence watches you while you are on duty.',
    fr: 'Une zone surveillée vous concerne pendant votre service.',
    es: 'Una geocerca le supervisa mientras está de servicio.',
    ar: 'يراقبك نطاق جغرافي أثناء دوامك.',
  },
});

/** By `TrackingReason`. Android cannot change the notice in the background, so each must stay true. */
export const trackingNoticeMessages = defineMessages({
  ...trackingReasonMessages,
  emergency: {
    en: 'Started for your emergency. Check its status in the app.',
    fr: 'Activé pour votre urgence. Vérifiez son état dans l’application.',
    es: 'Se activó por su emergencia. Compruebe su estado en la aplicación.',
    ar: 'بدأ بسبب حالة الطوارئ الخاصة بك. تحقق من وضعها في التطبيق.',
  },
  timer: {
    en: 'Started for your safety timer. Check its status in the app.',
    fr: 'Activé pour votre minuteur de sécurité. Vérifiez son état dans l’application.',
    es: 'Se activó por su temporizador de seguridad. Compruebe su estado en la aplicación.',
    ar: 'بدأ بسبب مؤقت السلامة الخاص بك. تحقق من حالته في التطبيق.',
  },
  journey: {
    en: 'Started for your journey. Check its status in the app.',
    fr: 'Activé pour votre trajet. Vérifiez son état dans l’application.',
    es: 'Se activó por su viaje. Compruebe su estado en la aplicación.',
    ar: 'بدأ بسبب رحلتك. تحقق من حالتها في التطبيق.',
  },
  journeyUnsent: {
    en: 'Your journey may not be sent yet. Check it in the app.',
    fr: 'Votre trajet n’est peut-être pas encore envoyé. Vérifiez dans l’application.',
    es: 'Puede que su viaje aún no se haya enviado. Compruébelo en la aplicación.',
    ar: 'ربما لم تُرسل رحلتك بعد. تحقق منها في التطبيق.',
  },
  timerUnsent: {
    en: 'Your timer may not be sent yet. Check it in the app.',
    fr: 'Votre minuteur n’est peut-être pas encore envoyé. Vérifiez dans l’application.',
    es: 'Puede que su temporizador aún no se haya enviado. Compruébelo en la aplicación.',
    ar: 'ربما لم يُرسل مؤقتك بعد. تحقق منه في التطبيق.',
  },
});
