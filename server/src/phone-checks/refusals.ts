import { defineMessages } from '@safety/core/i18n';

export const refusals = defineMessages({
  noPushSender: {
    en: 'This server does not send pushes.',
    fr: 'Ce serveur n’envoie pas de push.',
    es: 'Este servidor no envía push.',
    ar: 'هذا الخادم لا يرسل إشعارات فورية.',
  },
  notRegistered: {
    en: 'This phone is not registered for pushes yet.',
    fr: 'Ce téléphone n’est pas encore enregistré pour les push.',
    es: 'Este teléfono aún no está registrado para recibir push.',
    ar: 'هذا الهاتف غير مسجّل بعد لتلقي الإشعارات.',
  },
  expired: {
    en: 'This test has expired. Start a new one.',
    fr: 'Ce test a expiré. Lancez-en un autre.',
    es: 'Esta prueba ha caducado. Inicie otra.',
    ar: 'انتهت مهلة هذا الاختبار. ابدأ اختبارًا جديدًا.',
  },
});
