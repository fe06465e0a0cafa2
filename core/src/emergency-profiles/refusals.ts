import { defineMessages } from '../i18n';

export const profileRefusals = defineMessages({
  unreadable: {
    en: 'The server cannot decrypt this profile. Tell an admin.',
    fr: 'Le serveur ne peut pas déchiffrer cette fiche. Prévenez un administrateur.',
    es: 'El servidor no puede descifrar esta ficha. Avise a un administrador.',
    ar: 'يتعذر على الخادم فك تشفير هذا الملف. أبلغ أحد المسؤولين.',
  },
});
