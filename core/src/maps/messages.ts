import { defineMessages } from '../i18n';

export const mapMessages = defineMessages({
  credits: {
    en: 'Borders and streets © OpenStreetMap contributors (ODbL). Towns from GeoNames (CC BY 4.0). Land and water from Natural Earth. Borders imply no position on any dispute.',
    fr: 'Frontières et rues © les contributeurs d’OpenStreetMap (ODbL). Villes : GeoNames (CC BY 4.0). Terres et eaux : Natural Earth. Les frontières n’impliquent aucune prise de position.',
    es: 'Fronteras y calles © colaboradores de OpenStreetMap (ODbL). Localidades: GeoNames (CC BY 4.0). Tierra y agua: Natural Earth. Las fronteras no implican postura alguna sobre ninguna disputa.',
    ar: 'الحدود والشوارع © مساهمو OpenStreetMap ‏(ODbL). البلدات من GeoNames ‏(CC BY 4.0). اليابسة والمياه من Natural Earth. لا تعبّر الحدود عن أي موقف من أي نزاع.',
  },
});
