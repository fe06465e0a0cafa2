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
  member: {
    en: 'Team member',
    fr: 'Membre de l’équipe',
    es: 'Miembro del equipo',
    ar: 'عضو الفريق',
  },
  showPosition: {
    en: 'Where is {name}?',
    fr: 'Où est {name} ?',
    es: '¿Dónde está {name}?',
    ar: 'أين {name}؟',
  },
  offDutyHint: {
    en: 'Their phone shares no position while they are off duty.',
    fr: 'Son téléphone ne partage aucune position hors service.',
    es: 'Su teléfono no comparte la posición fuera de servicio.',
    ar: 'لا يشارك هاتفه الموقع خارج الدوام.',
  },
  positionUnavailable: {
    en: 'The position could not be loaded.',
    fr: 'La position n’a pas pu être chargée.',
    es: 'No se pudo cargar la posición.',
    ar: 'تعذّر تحميل الموقع.',
  },
  geofenceEvents: {
    en: 'Latest geofence events',
    fr: 'Derniers passages de zone',
    es: 'Últimos cruces de geocerca',
    ar: 'آخر أحداث النطاقات الجغرافية',
  },
  notYourMember: {
    en: 'This person is not in your teams',
    fr: 'Cette personne ne fait pas partie de vos équipes',
    es: 'Esta persona no está en sus equipos',
    ar: 'هذا الشخص ليس ضمن فرقك',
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
    es: 'Pida a un administrador que le asigne un equipo.',
    ar: 'اطلب من المسؤول تعيينك مديرًا لفريق.',
  },
});
