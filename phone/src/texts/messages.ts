import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  unavailable: {
    en: 'These texts are not on this phone',
    fr: 'Ces SMS ne sont pas sur ce téléphone',
    es: 'Estos SMS no están en este teléfono',
    ar: 'هذه الرسائل ليست على هذا الهاتف',
  },
  unavailableHint: {
    en: 'They may still be syncing, or may have been deleted.',
    fr: 'Ils sont peut-être en cours de synchronisation, ou ont été supprimés.',
    es: 'Puede que aún se estén sincronizando o que se hayan borrado.',
    ar: 'ربما لا تزال قيد المزامنة أو حُذفت.',
  },
  prefilledHint: {
    en: 'No data? Send it by SMS. It counts only once you get a reply.',
    fr: 'Pas de données ? Envoyez-le par SMS. Il ne compte qu’après une réponse.',
    es: '¿Sin datos? Envíelo por SMS. Solo cuenta cuando reciba respuesta.',
    ar: 'لا توجد بيانات؟ أرسله برسالة نصية. لا يُحتسب إلا بعد وصول رد.',
  },
});
