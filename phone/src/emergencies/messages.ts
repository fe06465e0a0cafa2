import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { defineMessages } from '@safety/core/i18n';

/** Names of queued writes, by action. */
export const UPDATE_NAMES = defineMessages({
  acknowledge: {
    en: 'Acknowledgement',
    fr: 'Prise en charge',
    es: 'Confirmación de atención',
    ar: 'تأكيد الاستلام',
  },
  escalate: { en: 'Escalation', fr: 'Escalade', es: 'Escalamiento', ar: 'التصعيد' },
  hold: { en: 'Next review', fr: 'Prochain point', es: 'Próxima revisión', ar: 'المراجعة التالية' },
  hand_over: { en: 'Hand-over', fr: 'Relais', es: 'Relevo', ar: 'التسليم' },
  withdraw_handover: {
    en: 'End of the hand-over',
    fr: 'Annulation du relais',
    es: 'Anulación del relevo',
    ar: 'إلغاء التسليم',
  },
  tick: { en: 'Checklist step', fr: 'Étape', es: 'Paso de la lista', ar: 'خطوة من القائمة' },
  note: { en: 'Note', fr: 'Note', es: 'Nota', ar: 'ملاحظة' },
  close: { en: 'Outcome', fr: 'Issue', es: 'Resultado', ar: 'النتيجة' },
});

export const messages = defineMessages({
  ...handlingMessages,
  emergency: { en: 'Emergency', fr: 'Urgence', es: 'Emergencia', ar: 'حالة طوارئ' },
  unavailable: {
    en: 'This emergency is not on this phone',
    fr: 'Cette urgence n’est pas sur ce téléphone',
    es: 'Esta emergencia no está en este teléfono',
    ar: 'حالة الطوارئ هذه غير موجودة على هذا الهاتف',
  },
  unavailableHint: {
    en: 'If it is recent, it appears once you are connected.',
    fr: 'Si elle est récente, elle apparaîtra dès la connexion.',
    es: 'Si es reciente, aparecerá cuando haya conexión.',
    ar: 'إذا كانت حديثة فستظهر عند الاتصال.',
  },
  offline: {
    en: 'Your phone is offline',
    fr: 'Votre téléphone est hors ligne',
    es: 'Su teléfono está sin conexión',
    ar: 'هاتفك غير متصل',
  },
  offlineHint: {
    en: 'The position and status shown here may have changed.',
    fr: 'La position et l’état affichés ont pu changer.',
    es: 'La ubicación y el estado mostrados pueden haber cambiado.',
    ar: 'ربما تغيّر الموقع والحالة المعروضان هنا.',
  },
  detailsNeedConnection: {
    en: 'Who was alerted and the rest of the timeline need a connection.',
    fr: 'La liste des personnes alertées et le reste du journal nécessitent une connexion.',
    es: 'Las personas alertadas y el resto de la cronología requieren conexión.',
    ar: 'تتطلب قائمة من تم تنبيههم وبقية السجل اتصالًا بالشبكة.',
  },
  showAllEntries: {
    en: 'Show all {count} entries',
    fr: 'Afficher les {count} entrées',
    es: 'Mostrar las {count} entradas',
    ar: 'عرض كل الإدخالات ({count})',
  },
  showAllSteps: {
    en: 'Show all steps',
    fr: 'Afficher toutes les étapes',
    es: 'Mostrar todos los pasos',
    ar: 'عرض كل الخطوات',
  },
  searchByName: {
    en: 'Search by name',
    fr: 'Rechercher par nom',
    es: 'Buscar por nombre',
    ar: 'البحث بالاسم',
  },
  nobodyFound: {
    en: 'Nobody found.',
    fr: 'Personne n’a été trouvé.',
    es: 'No se encontró a nadie.',
    ar: 'لم يُعثر على أحد.',
  },
  changePerson: {
    en: 'Choose someone else',
    fr: 'Choisir une autre personne',
    es: 'Elegir a otra persona',
    ar: 'اختيار شخص آخر',
  },
  noteRequired: {
    en: 'Say what happened.',
    fr: 'Dites ce qui s’est passé.',
    es: 'Diga qué ha pasado.',
    ar: 'اذكر ما حدث.',
  },
  openingUnsent: {
    en: 'Not sent yet: nobody has been alerted',
    fr: 'Pas encore envoyé : personne n’a été alerté',
    es: 'Aún sin enviar: no se ha alertado a nadie',
    ar: 'لم يُرسل بعد: لم يتم تنبيه أحد',
  },
  openingUnsentHint: {
    en: 'The phone keeps trying. Call for help another way too.',
    fr: 'Le téléphone réessaie. Appelez aussi à l’aide par un autre moyen.',
    es: 'El teléfono sigue intentándolo. Pida ayuda también por otro medio.',
    ar: 'يواصل الهاتف المحاولة. اطلب المساعدة بطريقة أخرى أيضًا.',
  },
  opened: {
    en: 'The emergency is open',
    fr: 'L’urgence est ouverte',
    es: 'La emergencia está abierta',
    ar: 'فُتحت حالة الطوارئ',
  },
  unsentWrite: {
    en: '{name} not sent yet',
    fr: '{name} : envoi en attente',
    es: '{name}: aún sin enviar',
    ar: '{name}: لم يتم الإرسال بعد',
  },
  unsentWriteHint: {
    en: 'Nobody else can see it until it gets through.',
    fr: 'Personne d’autre ne le voit tant que l’envoi n’a pas abouti.',
    es: 'Nadie más lo verá hasta que se envíe.',
    ar: 'لن يراه أحد غيرك حتى يصل.',
  },
  positionWrite: {
    en: 'Emergency position',
    fr: 'Position d’urgence',
    es: 'Posición de emergencia',
    ar: 'موقع الطوارئ',
  },
  signOutWarning: {
    en: 'You have taken the emergency of {name}, and it is still open.',
    fr: 'Vous avez pris en charge l’urgence de {name}, toujours en cours.',
    es: 'Usted atiende la emergencia de {name}, que sigue abierta.',
    ar: 'أنت تتولى حالة طوارئ {name} وهي ما زالت مفتوحة.',
  },
});
