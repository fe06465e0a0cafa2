import { defineMessages } from '../i18n';

export const timerRefusals = defineMessages({
  alreadyRunning: {
    en: 'You already have a safety timer running.',
    fr: 'Vous avez déjà un minuteur de sécurité en cours.',
    es: 'Ya tiene un temporizador de seguridad en marcha.',
    ar: 'لديك مؤقّت سلامة يعمل بالفعل.',
  },
});
