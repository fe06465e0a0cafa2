import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  alerts: { en: 'Alerts', fr: 'Alertes', es: 'Alertas', ar: 'التنبيهات' },
  openEmergencies: {
    en: 'Open emergencies',
    fr: 'Urgences en cours',
    es: 'Emergencias abiertas',
    ar: 'حالات الطوارئ المفتوحة',
  },
  recent: { en: 'Last 30 days', fr: '30 derniers jours', es: 'Últimos 30 días', ar: 'آخر 30 يومًا' },
  empty: { en: 'No alerts', fr: 'Aucune alerte', es: 'No hay alertas', ar: 'لا توجد تنبيهات' },
  emptyHint: {
    en: 'Emergencies, requests and nearby incidents appear here.',
    fr: 'Les urgences, demandes et incidents proches s’affichent ici.',
    es: 'Aquí aparecen las emergencias, solicitudes e incidentes cercanos.',
    ar: 'تظهر هنا حالات الطوارئ والطلبات والحوادث القريبة.',
  },
  offlineHint: {
    en: 'New alerts cannot appear until you are connected.',
    fr: 'Les nouvelles alertes n’apparaîtront qu’une fois connecté.',
    es: 'No pueden aparecer alertas nuevas hasta que haya conexión.',
    ar: 'لن تظهر تنبيهات جديدة حتى تتصل بالشبكة.',
  },
  acknowledge: { en: 'Acknowledge', fr: 'Marquer comme vue', es: 'Marcar como vista', ar: 'تأكيد الاطلاع' },
  acknowledgeAll: { en: 'Acknowledge all', fr: 'Tout marquer', es: 'Marcar todas', ar: 'تأكيد الكل' },
  acknowledged: { en: 'Acknowledged', fr: 'Vue', es: 'Vista', ar: 'تم الاطلاع' },
  acknowledgementUnsent: {
    en: 'Acknowledgement not sent yet',
    fr: 'Confirmation pas encore envoyée',
    es: 'Confirmación aún sin enviar',
    ar: 'لم يُرسل التأكيد بعد',
  },
  acknowledgementWrite: {
    en: 'Alert acknowledgement',
    fr: 'Confirmation d’alerte',
    es: 'Confirmación de alerta',
    ar: 'تأكيد الاطلاع على تنبيه',
  },
});
