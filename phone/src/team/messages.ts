import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  team: { en: 'Team', fr: 'Équipe', es: 'Equipo', ar: 'الفريق' },
  places: { en: 'Places', fr: 'Lieux', es: 'Lugares', ar: 'الأماكن' },
  needsAttention: {
    en: 'Needs attention',
    fr: 'À surveiller',
    es: 'Requieren atención',
    ar: 'بحاجة إلى انتباه',
  },
  members: { en: 'Members', fr: 'Membres', es: 'Miembros', ar: 'الأعضاء' },
  otherMembers: { en: 'Everyone else', fr: 'Les autres', es: 'Los demás', ar: 'بقية الأعضاء' },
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
});
