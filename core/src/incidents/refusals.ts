import { defineMessages } from '../i18n';

export const incidentRefusals = defineMessages({
  unknownCategory: {
    en: 'This category does not exist. Choose another.',
    fr: 'Cette catégorie n’existe pas. Choisissez-en une autre.',
    es: 'Esta categoría no existe. Elija otra.',
    ar: 'هذه الفئة غير موجودة. اختر فئة أخرى.',
  },
  verified: {
    en: 'This report has already been verified.',
    fr: 'Ce signalement a déjà été vérifié.',
    es: 'Este reporte ya fue verificado.',
    ar: 'سبق تأكيد هذا البلاغ.',
  },
  rejected: {
    en: 'This report has already been rejected.',
    fr: 'Ce signalement a déjà été rejeté.',
    es: 'Este reporte ya fue rechazado.',
    ar: 'سبق رفض هذا البلاغ.',
  },
  retracted: {
    en: 'This report has already been retracted.',
    fr: 'Ce signalement a déjà été retiré.',
    es: 'Este reporte ya fue retirado.',
    ar: 'سبق سحب هذا البلاغ.',
  },
  futureTime: {
    en: 'This time is in the future.',
    fr: 'Cette date est dans le futur.',
    es: 'Esta fecha está en el futuro.',
    ar: 'هذا الوقت في المستقبل.',
  },
  damagedPhoto: {
    en: 'This photo is damaged or incomplete.',
    fr: 'Cette photo est endommagée ou incomplète.',
    es: 'Esta foto está dañada o incompleta.',
    ar: 'هذه الصورة تالفة أو ناقصة.',
  },
  storageFull: {
    en: 'The server has no room for photos. Tell your administrator.',
    fr: 'Le serveur n’a plus de place pour les photos. Prévenez votre administrateur.',
    es: 'El servidor no tiene espacio para fotos. Avise a su administrador.',
    ar: 'لا توجد مساحة للصور على الخادم. أبلغ المسؤول.',
  },
});
