import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  miniMap: {
    en: 'Map of the position',
    fr: 'Carte de la position',
    es: 'Mapa de la posición',
    ar: 'خريطة الموقع',
  },
  locationPicker: {
    en: 'Map. Tap to move the pin.',
    fr: 'Carte. Touchez pour déplacer le repère.',
    es: 'Mapa. Toque para mover el marcador.',
    ar: 'خريطة. المس لنقل الدبوس.',
  },
  polygonEditor: {
    en: 'Map. Tap to add a corner.',
    fr: 'Carte. Touchez pour ajouter un sommet.',
    es: 'Mapa. Toque para añadir un vértice.',
    ar: 'خريطة. المس لإضافة زاوية.',
  },
  myPosition: { en: 'My position', fr: 'Ma position', es: 'Mi posición', ar: 'موقعي' },
  locationReason: {
    en: 'The map needs your location to show where you are.',
    fr: 'La carte a besoin de votre position pour montrer où vous êtes.',
    es: 'El mapa necesita su ubicación para mostrar dónde está.',
    ar: 'تحتاج الخريطة إلى موقعك لتعرض مكانك.',
  },
  noPosition: {
    en: 'No position found. Check that location is on, or move outdoors.',
    fr: 'Position introuvable. Vérifiez que la localisation est activée ou sortez à découvert.',
    es: 'No se encontró la posición. Compruebe que la ubicación está activada o salga al exterior.',
    ar: 'تعذّر تحديد الموقع. تأكد من تشغيل خدمة الموقع أو انتقل إلى مكان مكشوف.',
  },
  coordinates: { en: 'Coordinates', fr: 'Coordonnées', es: 'Coordenadas', ar: 'الإحداثيات' },
  coordinatesHint: {
    en: 'Type or paste latitude and longitude, or a map link.',
    fr: 'Saisissez ou collez la latitude et la longitude, ou un lien de carte.',
    es: 'Escriba o pegue la latitud y la longitud, o un enlace de mapa.',
    ar: 'اكتب أو الصق خط العرض وخط الطول أو رابط خريطة.',
  },
  readAs: {
    en: 'Read as {coordinates}',
    fr: 'Lu comme {coordinates}',
    es: 'Leído como {coordinates}',
    ar: 'قُرئت هكذا: \u2066{coordinates}\u2069',
  },
  coordinatesError: {
    en: 'Enter latitude first, as in -1.2864, 36.8172 or 1°17′11″S 36°49′02″E.',
    fr: 'Saisissez d’abord la latitude, comme -1.2864, 36.8172 ou 1°17′11″S 36°49′02″E.',
    es: 'Escriba primero la latitud, como -1.2864, 36.8172 o 1°17′11″S 36°49′02″E.',
    ar: 'أدخل خط العرض أولًا، مثل \u2066-1.2864, 36.8172\u2069 أو \u20661°17′11″S 36°49′02″E\u2069.',
  },
});

export const layerLabels = defineMessages({
  incidents: { en: 'Incidents', fr: 'Incidents', es: 'Incidentes', ar: 'الحوادث' },
  pois: { en: 'Points of interest', fr: 'Points d’intérêt', es: 'Puntos de interés', ar: 'نقاط الاهتمام' },
  assemblyPoints: {
    en: 'Assembly points',
    fr: 'Points de rassemblement',
    es: 'Puntos de encuentro',
    ar: 'نقاط التجمع',
  },
  geofences: { en: 'Geofences', fr: 'Zones surveillées', es: 'Geocercas', ar: 'النطاقات الجغرافية' },
});
