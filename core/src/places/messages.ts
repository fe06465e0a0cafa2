import { defineMessages } from '../i18n';

/** By `PlaceType`. */
export const placeTypeNames = defineMessages({
  poi: { en: 'Point of interest', fr: 'Point d’intérêt', es: 'Punto de interés', ar: 'نقطة اهتمام' },
  assemblyPoint: {
    en: 'Assembly point',
    fr: 'Point de rassemblement',
    es: 'Punto de encuentro',
    ar: 'نقطة تجمع',
  },
  geofence: { en: 'Geofence', fr: 'Zone surveillée', es: 'Geocerca', ar: 'نطاق جغرافي' },
});

export const pointTeamMessages = defineMessages({
  label: {
    en: 'Who gets it on their phone',
    fr: 'Qui le reçoit sur son téléphone',
    es: 'Quién lo recibe en su teléfono',
    ar: 'من يصله على هاتفه',
  },
  hint: {
    en: 'A phone that is lost or seized gives away every place on it. Admins always get it.',
    fr: 'Un téléphone perdu ou saisi révèle tous les lieux qu’il contient. Les administrateurs le reçoivent toujours.',
    es: 'Un teléfono perdido o incautado revela todos los lugares que guarda. Los administradores siempre lo reciben.',
    ar: 'الهاتف المفقود أو المُصادَر يكشف كل الأماكن المحفوظة فيه. يصل إلى المسؤولين دائمًا.',
  },
  everyone: {
    en: 'The whole organization',
    fr: 'Toute l’organisation',
    es: 'Toda la organización',
    ar: 'المنظمة كلها',
  },
  deletedTeam: { en: 'Deleted team', fr: 'Équipe supprimée', es: 'Equipo eliminado', ar: 'فريق محذوف' },
});

/** By `PoiType`. */
export const poiTypeNames = defineMessages({
  site: { en: 'Site', fr: 'Site', es: 'Sitio', ar: 'موقع عمل' },
  office: { en: 'Office', fr: 'Bureau', es: 'Oficina', ar: 'مكتب' },
  hazard: { en: 'Hazard', fr: 'Danger', es: 'Peligro', ar: 'خطر' },
});

/** By `Geofence.alertOn`. */
export const alertChoiceNames = defineMessages({
  enter: { en: 'Entering', fr: 'Entrée', es: 'Entrada', ar: 'الدخول' },
  exit: { en: 'Leaving', fr: 'Sortie', es: 'Salida', ar: 'الخروج' },
  both: { en: 'Both', fr: 'Les deux', es: 'Ambas', ar: 'كلاهما' },
});

/** What a manager reads while editing a place. */
export const editorMessages = defineMessages({
  poiPurpose: {
    en: 'A site, office or hazard on the map.',
    fr: 'Un site, un bureau ou un danger sur la carte.',
    es: 'Un sitio, oficina o peligro en el mapa.',
    ar: 'موقع عمل أو مكتب أو خطر على الخريطة.',
  },
  assemblyPointPurpose: {
    en: 'Where people gather during a muster.',
    fr: 'Là où l’on se regroupe lors d’un rassemblement.',
    es: 'Donde se reúne la gente durante un recuento.',
    ar: 'حيث يجتمع الأشخاص عند طلب التجمع.',
  },
  geofencePurpose: {
    en: 'An area that alerts managers when chosen members enter or leave.',
    fr: 'Une zone qui alerte les responsables quand les membres choisis y entrent ou en sortent.',
    es: 'Una zona que avisa a los responsables cuando los miembros elegidos entran o salen.',
    ar: 'منطقة تنبّه المديرين عند دخول أعضاء محددين إليها أو خروجهم منها.',
  },
  watchedMembers: {
    en: 'Watched members',
    fr: 'Membres suivis',
    es: 'Miembros supervisados',
    ar: 'الأعضاء المراقَبون',
  },
  watchedMembersHint: {
    en: 'Each member can see that this geofence watches them.',
    fr: 'Chaque membre voit que cette zone le concerne.',
    es: 'Cada miembro puede ver que esta geocerca lo supervisa.',
    ar: 'يرى كل عضو أن هذا النطاق يراقبه.',
  },
  alertOn: {
    en: 'Alert managers on',
    fr: 'Alerter les responsables',
    es: 'Avisar a los responsables',
    ar: 'تنبيه المديرين عند',
  },
  alertOnHint: {
    en: 'Leaving means going more than 50 m outside.',
    fr: 'Une sortie compte au-delà de 50 m du contour.',
    es: 'La salida cuenta a más de 50 m del contorno.',
    ar: 'يُحسب الخروج عند الابتعاد أكثر من 50 مترًا.',
  },
  otherTeamsWatched: {
    en: '{count, number} more from other teams',
    fr: '{count, number} de plus dans d’autres équipes',
    es: '{count, number} más de otros equipos',
    ar: 'من فرق أخرى: {count, number}',
  },
  otherTeamsWatchedHint: {
    en: 'Only their own managers can change that.',
    fr: 'Seuls leurs responsables peuvent le modifier.',
    es: 'Solo sus responsables pueden cambiarlo.',
    ar: 'لا يغيّر ذلك إلا مديروهم.',
  },
});
