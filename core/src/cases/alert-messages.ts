import { defineMessages } from '../i18n';

export const caseAlertMessages = defineMessages({
  lockScreen: {
    en: 'There is an update for you in the safety app.',
    fr: 'Une information vous attend dans l’application de sécurité.',
    es: 'Tiene una novedad en la aplicación de seguridad.',
    ar: 'لديك تحديث في تطبيق السلامة.',
  },
  newReport: {
    en: 'A report is waiting for you',
    fr: 'Un signalement vous attend',
    es: 'Tiene un reporte pendiente',
    ar: 'هناك بلاغ بانتظارك',
  },
  invited: {
    en: 'You were added to a case',
    fr: 'Vous faites partie d’un nouveau dossier',
    es: 'Se le ha añadido a un caso',
    ar: 'تمت إضافتك إلى ملف حالة',
  },
  message: {
    en: 'New message in a case',
    fr: 'Nouveau message dans un dossier',
    es: 'Nuevo mensaje en un caso',
    ar: 'رسالة جديدة في ملف حالة',
  },
  updated: {
    en: 'Update on your report',
    fr: 'Du nouveau sur votre signalement',
    es: 'Novedades sobre su reporte',
    ar: 'تحديث بشأن بلاغك',
  },
  held: {
    en: 'Your report is held. Choose who receives it',
    fr: 'Votre signalement est en attente. Choisissez son destinataire',
    es: 'Su reporte está retenido. Elija quién lo recibe',
    ar: 'بلاغك معلّق. اختر من يستلمه',
  },
  assigned: {
    en: 'You have a new action',
    fr: 'Une action vous a été confiée',
    es: 'Tiene una acción nueva',
    ar: 'لديك إجراء جديد',
  },
  dueSoon: {
    en: 'An action of yours is due soon',
    fr: 'Une de vos actions arrive à échéance',
    es: 'Una de sus acciones vence pronto',
    ar: 'اقترب موعد أحد إجراءاتك',
  },
  overdue: {
    en: 'An action of yours is overdue',
    fr: 'Une de vos actions est en retard',
    es: 'Una de sus acciones está vencida',
    ar: 'تأخر أحد إجراءاتك عن موعده',
  },
});
