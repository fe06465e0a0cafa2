import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  team: { en: 'Team', fr: 'Équipe', es: 'Equipo', ar: 'الفريق' },
  places: { en: 'Places', fr: 'Lieux', es: 'Lugares', ar: 'الأماكن' },
  inProgress: { en: 'In progress', fr: 'En cours', es: 'En curso', ar: 'جارٍ الآن' },
  needsAttention: {
    en: 'Needs attention',
    fr: 'À surveiller',
    es: 'Requieren atención',
    ar: 'بحاجة إلى انتباه',
  },
  members: { en: 'Members', fr: 'Membres', es: 'Miembros', ar: 'الأعضاء' },
  otherMembers: { en: 'Everyone else', fr: 'Les autres', es: 'Los demás', ar: 'بقية الأعضاء' },
  moreRequests: {
    en: 'Show all {count, number}',
    fr: 'Tout afficher ({count, number})',
    es: 'Mostrar todos ({count, number})',
    ar: 'عرض الكل ({count, number})',
  },
  noTeams: {
    en: 'You do not manage a team yet',
    fr: 'Vous ne gérez encore aucune équipe',
    es: 'Aún no dirige ningún equipo',
    ar: 'لا تدير أي فريق بعد',
  },
  noTeamsHint: {
    en: 'Ask an admin to make you a team’s manager.',
    fr: 'Demandez à un administrateur de vous confier une équipe.',
    es: 'Pida a un administrador que te asigne un equipo.',
    ar: 'اطلب من المسؤول تعيينك مديرًا لفريق.',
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
