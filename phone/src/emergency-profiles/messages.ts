import { profileMessages } from '@safety/core/emergency-profiles/messages';
import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  ...profileMessages,
  edit: {
    en: 'Medical notes and next of kin',
    fr: 'Informations médicales et proches',
    es: 'Notas médicas y familiares',
    ar: 'الملاحظات الطبية والأقارب',
  },
  saved: {
    en: 'Emergency profile saved',
    fr: 'Fiche d’urgence enregistrée',
    es: 'Ficha de emergencia guardada',
    ar: 'تم حفظ ملف الطوارئ',
  },
  notStored: {
    en: 'It is not kept on this phone.',
    fr: 'Elle n’est pas conservée sur ce téléphone.',
    es: 'No se guarda en este teléfono.',
    ar: 'لا يُحفظ على هذا الهاتف.',
  },
  numberHint: {
    en: 'Include the country code.',
    fr: 'Indiquez l’indicatif du pays.',
    es: 'Incluya el prefijo del país.',
    ar: 'أدرج رمز الدولة.',
  },
  invalidNumber: {
    en: 'Enter a phone number.',
    fr: 'Saisissez un numéro de téléphone.',
    es: 'Introduzca un número de teléfono.',
    ar: 'أدخل رقم هاتف.',
  },
  nameRequired: {
    en: 'Enter a name.',
    fr: 'Saisissez un nom.',
    es: 'Introduzca un nombre.',
    ar: 'أدخل اسمًا.',
  },
  hasErrors: {
    en: 'Correct the marked fields.',
    fr: 'Corrigez les champs signalés.',
    es: 'Corrija los campos marcados.',
    ar: 'صحّح الحقول المحددة.',
  },
});
