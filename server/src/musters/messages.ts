import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  replyInstructions: {
    en: 'Reply OK {code} if you are safe, or HELP.',
    fr: 'Répondez OK {code} si tout va bien, ou HELP.',
    es: 'Responda OK {code} si está a salvo, o HELP.',
    ar: 'أرسل OK {code} إن كنت بخير، أو HELP.',
  },
  appInstructions: {
    en: 'Answer in the app, or call your manager.',
    fr: 'Répondez dans l’application ou appelez votre responsable.',
    es: 'Responda en la aplicación o llame a su responsable.',
    ar: 'أجب في التطبيق أو اتصل بمديرك.',
  },
});
