import { defineMessages } from '../i18n';

export const timerAlertMessages = defineMessages({
  reminder: {
    en: 'Your safety timer is due soon.',
    fr: 'Votre minuteur de sécurité arrive bientôt à échéance.',
    es: 'Su temporizador de seguridad vence pronto.',
    ar: 'يوشك مؤقت السلامة على الانتهاء.',
  },
  due: {
    en: 'Your safety timer is due. Check in now.',
    fr: 'Votre minuteur de sécurité est échu. Confirmez maintenant.',
    es: 'Su temporizador de seguridad ha vencido. Repórtese ahora.',
    ar: 'انتهى مؤقت السلامة. أكّد سلامتك الآن.',
  },
});
