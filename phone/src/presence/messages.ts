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
  geofence: {
    en: 'A geofence watches you while you are on duty.',
    fr: 'Une zone surveillée vous concerne pendant votre service.',
    es: 'Una geocerca le supervisa mientras está de servicio.',
    ar: 'يراقبك نطاق جغرافي أثناء دوامك.',
  },
});
