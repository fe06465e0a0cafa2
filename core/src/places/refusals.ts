import { defineMessages } from '../i18n';

export const placeRefusals = defineMessages({
  deleted: {
    en: 'Someone deleted this place, so your changes were not saved.',
    fr: 'Quelqu’un a supprimé ce lieu : vos modifications n’ont pas été enregistrées.',
    es: 'Alguien eliminó este lugar, así que sus cambios no se guardaron.',
    ar: 'حذف أحدهم هذا المكان، فلم تُحفظ تغييراتك.',
  },
  otherTeams: {
    en: 'This place is limited to other teams, so you cannot change it.',
    fr: 'Ce lieu est réservé à d’autres équipes : vous ne pouvez pas le modifier.',
    es: 'Este lugar está limitado a otros equipos, así que no puede cambiarlo.',
    ar: 'هذا المكان مقصور على فرق أخرى، فلا يمكنك تعديله.',
  },
  unknownTeam: {
    en: 'One of these teams does not exist.',
    fr: 'L’une de ces équipes n’existe pas.',
    es: 'Uno de estos equipos no existe.',
    ar: 'أحد هذه الفرق غير موجود.',
  },
  watchesOtherTeams: {
    en: 'This geofence also watches members of other teams, so only an admin can delete it. You can remove your own members.',
    fr: 'Cette zone suit aussi des membres d’autres équipes : seul un administrateur peut la supprimer. Vous pouvez en retirer vos membres.',
    es: 'Esta geocerca también supervisa a miembros de otros equipos, así que solo un administrador puede eliminarla. Puede quitar a sus propios miembros.',
    ar: 'يراقب هذا النطاق أعضاء من فرق أخرى أيضًا، فلا يحذفه إلا مسؤول. يمكنك إزالة أعضاء فرقك.',
  },
});
