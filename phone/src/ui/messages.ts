import { defineMessages } from '@safety/core/i18n';

export const commonMessages = defineMessages({
  back: { en: 'Back', fr: 'Retour', es: 'Atrás', ar: 'رجوع' },
  cancel: { en: 'Cancel', fr: 'Annuler', es: 'Cancelar', ar: 'إلغاء' },
  close: { en: 'Close', fr: 'Fermer', es: 'Cerrar', ar: 'إغلاق' },
  done: { en: 'Done', fr: 'Terminé', es: 'Listo', ar: 'تم' },
  save: { en: 'Save', fr: 'Enregistrer', es: 'Guardar', ar: 'حفظ' },
  delete: { en: 'Delete', fr: 'Supprimer', es: 'Eliminar', ar: 'حذف' },
  retry: { en: 'Try again', fr: 'Réessayer', es: 'Reintentar', ar: 'إعادة المحاولة' },
  loading: { en: 'Loading…', fr: 'Chargement…', es: 'Cargando…', ar: 'جارٍ التحميل…' },
  clearSearch: { en: 'Clear search', fr: 'Effacer la recherche', es: 'Borrar búsqueda', ar: 'مسح البحث' },
  enableInSettings: {
    en: 'Enable in Settings',
    fr: 'Activer dans les réglages',
    es: 'Activar en Ajustes',
    ar: 'التفعيل من الإعدادات',
  },
  discardTitle: {
    en: 'Discard your changes?',
    fr: 'Abandonner vos modifications ?',
    es: '¿Descartar los cambios?',
    ar: 'هل تريد تجاهل التغييرات؟',
  },
  discard: { en: 'Discard', fr: 'Abandonner', es: 'Descartar', ar: 'تجاهل' },
  keepEditing: { en: 'Keep editing', fr: 'Continuer la saisie', es: 'Seguir editando', ar: 'متابعة التعديل' },
  directions: { en: 'Directions', fr: 'Itinéraire', es: 'Cómo llegar', ar: 'الاتجاهات' },
  notSent: { en: 'Not sent yet', fr: 'Pas encore envoyé', es: 'Aún sin enviar', ar: 'لم يُرسل بعد' },
});
