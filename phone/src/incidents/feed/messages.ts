import { defineMessages } from '@safety/core/i18n';

export const feedMessages = defineMessages({
  verifiedIncidents: {
    en: 'Verified incidents',
    fr: 'Incidents vérifiés',
    es: 'Incidentes verificados',
    ar: 'الحوادث المؤكَّدة',
  },
  lastSynced: {
    en: 'Last synced {time}',
    fr: 'Dernière synchronisation : {time}',
    es: 'Última sincronización: {time}',
    ar: 'آخر مزامنة {time}',
  },
  neverSynced: {
    en: 'Not synced yet',
    fr: 'Pas encore synchronisé',
    es: 'Aún sin sincronizar',
    ar: 'لم تتم المزامنة بعد',
  },
  waitingForConnection: {
    en: 'Incidents load as soon as you are online.',
    fr: 'Les incidents se chargeront dès votre retour en ligne.',
    es: 'Los incidentes se cargarán en cuanto tenga conexión.',
    ar: 'تُحمَّل الحوادث فور اتصالك بالشبكة.',
  },
  reportsToReview: {
    en: '{count, plural, one {# report} other {# reports}} to review',
    fr: '{count, plural, one {# signalement} other {# signalements}} à examiner',
    es: '{count, plural, one {# reporte} other {# reportes}} por revisar',
    ar: 'بلاغات للمراجعة: {count, number}',
  },
  allMyReports: {
    en: 'See all ({count, number})',
    fr: 'Tout voir ({count, number})',
    es: 'Ver todos ({count, number})',
    ar: 'عرض الكل ({count, number})',
  },
  noOwnReports: {
    en: 'You have no reports from the last 30 days',
    fr: 'Vous n’avez aucun signalement sur les 30 derniers jours',
    es: 'No tiene reportes de los últimos 30 días',
    ar: 'ليست لديك بلاغات في آخر 30 يومًا',
  },
  draft: { en: 'Draft', fr: 'Brouillon', es: 'Borrador', ar: 'مسودة' },
  untitled: {
    en: 'Untitled report',
    fr: 'Signalement sans titre',
    es: 'Reporte sin título',
    ar: 'بلاغ بلا عنوان',
  },
  photosToSend: {
    en: '{count, plural, one {# photo} other {# photos}} to send',
    fr: '{count, plural, one {# photo} other {# photos}} à envoyer',
    es: '{count, plural, one {# foto} other {# fotos}} por enviar',
    ar: 'صور للإرسال: {count, number}',
  },
  timeRange: { en: 'Time range', fr: 'Période', es: 'Periodo', ar: 'الفترة الزمنية' },
  clearFilters: {
    en: 'Clear filters',
    fr: 'Effacer les filtres',
    es: 'Borrar los filtros',
    ar: 'مسح التصفية',
  },
  showIncidents: {
    en: 'Show {count, plural, one {# incident} other {# incidents}}',
    fr: 'Afficher {count, plural, one {# incident} other {# incidents}}',
    es: 'Mostrar {count, plural, one {# incidente} other {# incidentes}}',
    ar: 'عرض الحوادث ({count, number})',
  },
});
