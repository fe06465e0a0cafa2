import { defineMessages } from '../i18n';

export const timerAlertMessages = defineMessages({
  endedLockScreen: {
    en: 'Your safety timer was ended. Nobody is watching it now.',
    fr: 'Votre minuteur de sécurité a été arrêté. Plus personne ne le surveille.',
    es: 'Su temporizador de seguridad fue finalizado. Ya nadie lo vigila.',
    ar: 'تم إنهاء مؤقت السلامة. لا أحد يراقبه الآن.',
  },
  endedTitle: {
    en: '{closedByName} ended your safety timer',
    fr: '{closedByName} a arrêté votre minuteur de sécurité',
    es: '{closedByName} finalizó su temporizador de seguridad',
    ar: 'أنهى {closedByName} مؤقت السلامة الخاص بك',
  },
  endedText: {
    en: 'Nobody is watching now. Start a new timer if you need one.',
    fr: 'Plus personne ne veille. Lancez un nouveau minuteur si nécessaire.',
    es: 'Ya nadie vigila. Inicie otro temporizador si lo necesita.',
    ar: 'لا أحد يراقب الآن. ابدأ مؤقتًا جديدًا إن احتجت.',
  },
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
