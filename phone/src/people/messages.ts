import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  call: { en: 'Call {name}', fr: 'Appeler {name}', es: 'Llamar a {name}', ar: 'اتصال بـ {name}' },
  openEmergency: {
    en: 'Open emergency',
    fr: 'Ouvrir l’urgence',
    es: 'Abrir emergencia',
    ar: 'فتح حالة الطوارئ',
  },
  noMembers: {
    en: 'This team has no members',
    fr: 'Cette équipe n’a aucun membre',
    es: 'Este equipo no tiene miembros',
    ar: 'لا أعضاء في هذا الفريق',
  },
  noMembersHint: {
    en: 'An admin adds people in the web console.',
    fr: 'Un administrateur ajoute des personnes dans la console web.',
    es: 'Un administrador añade personas en la consola web.',
    ar: 'يضيف المسؤول الأشخاص من لوحة التحكم على الويب.',
  },
});
