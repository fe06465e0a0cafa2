import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  title: { en: 'Offline maps', fr: 'Cartes hors ligne', es: 'Mapas sin conexión', ar: 'الخرائط دون اتصال' },
  preview: {
    en: 'Map of the area to save',
    fr: 'Carte de la zone à enregistrer',
    es: 'Mapa de la zona que se guardará',
    ar: 'خريطة المنطقة المراد حفظها',
  },
  onThisPhone: { en: 'On this phone', fr: 'Sur ce téléphone', es: 'En este teléfono', ar: 'على هذا الهاتف' },
  hint: {
    en: 'Saved areas show without a signal. To add one, move the map there first. On mobile data, “Around you” follows you only once a day.',
    fr: 'Les zones enregistrées s’affichent sans réseau. Pour en ajouter une, déplacez d’abord la carte. En données mobiles, « Autour de vous » ne vous suit qu’une fois par jour.',
    es: 'Las zonas guardadas se ven sin señal. Para añadir una, mueva primero el mapa hasta ella. Con datos móviles, «A su alrededor» solo le sigue una vez al día.',
    ar: 'تظهر المناطق المحفوظة دون إشارة. لإضافة منطقة حرّك الخريطة إليها أولًا. عبر بيانات الجوال، تتبعك منطقة «حولك» مرة واحدة في اليوم فقط.',
  },
  save: {
    en: 'Save this area',
    fr: 'Enregistrer cette zone',
    es: 'Guardar esta zona',
    ar: 'حفظ هذه المنطقة',
  },
  surroundings: { en: 'Around you', fr: 'Autour de vous', es: 'A su alrededor', ar: 'حولك' },
  saved: {
    en: 'Saved · {megabytes} MB',
    fr: 'Enregistrée · {megabytes} Mo',
    es: 'Guardada · {megabytes} MB',
    ar: 'محفوظة · {megabytes} ميغابايت',
  },
  saving: {
    en: 'Only {progress}% saved so far · {megabytes} MB',
    fr: 'Enregistrée à {progress} % seulement · {megabytes} Mo',
    es: 'Solo {progress} % guardado por ahora · {megabytes} MB',
    ar: 'حُفظ {progress}٪ فقط حتى الآن · {megabytes} ميغابايت',
  },
  deleteArea: { en: 'Delete {name}', fr: 'Supprimer {name}', es: 'Eliminar {name}', ar: 'حذف {name}' },
  deleteHint: {
    en: 'You will need a connection to save it again.',
    fr: 'Il faudra une connexion pour l’enregistrer de nouveau.',
    es: 'Necesitará conexión para volver a guardarla.',
    ar: 'ستحتاج إلى اتصال لحفظها مجددًا.',
  },
  offline: {
    en: 'You need a connection to save an area.',
    fr: 'Il faut une connexion pour enregistrer une zone.',
    es: 'Necesita conexión para guardar una zona.',
    ar: 'تحتاج إلى اتصال لحفظ منطقة.',
  },
  tooLarge: {
    en: 'This area is too large to save. Zoom in.',
    fr: 'Cette zone est trop grande. Zoomez.',
    es: 'Esta zona es demasiado grande. Acerque el mapa.',
    ar: 'هذه المنطقة أكبر من أن تُحفظ. كبّر الخريطة.',
  },
  tooMany: {
    en: 'Delete an area before you save another.',
    fr: 'Supprimez une zone avant d’en enregistrer une autre.',
    es: 'Elimine una zona antes de guardar otra.',
    ar: 'احذف منطقة قبل حفظ أخرى.',
  },
});
