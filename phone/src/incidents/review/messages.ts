import { defineMessages } from '@safety/core/i18n';

export const reviewMessages = defineMessages({
  verify: { en: 'Verify', fr: 'Vérifier', es: 'Verificar', ar: 'تأكيد' },
  reject: { en: 'Reject', fr: 'Rejeter', es: 'Rechazar', ar: 'رفض' },
  rejectReport: {
    en: 'Reject report',
    fr: 'Rejeter le signalement',
    es: 'Rechazar el reporte',
    ar: 'رفض البلاغ',
  },
  reason: { en: 'Reason', fr: 'Motif', es: 'Motivo', ar: 'السبب' },
  rejectHint: {
    en: 'The reporter will see this, with your name.',
    fr: 'L’auteur du signalement le verra, avec votre nom.',
    es: 'Quien lo reportó verá este texto, con su nombre.',
    ar: 'سيرى المبلِّغ هذا النص مع اسمك.',
  },
  manage: { en: 'Manage', fr: 'Gérer', es: 'Gestionar', ar: 'إدارة' },
  addUpdate: { en: 'Add update', fr: 'Ajouter une mise à jour', es: 'Añadir novedad', ar: 'إضافة تحديث' },
  whatChanged: { en: 'What has changed', fr: 'Ce qui a changé', es: 'Qué ha cambiado', ar: 'ما الذي تغيَّر' },
  updateHint: {
    en: 'Everyone who sees the incident will see this, with your name and the time.',
    fr: 'Tous ceux qui voient l’incident verront ce texte, votre nom et l’heure.',
    es: 'Quienes ven el incidente verán este texto con su nombre y la hora.',
    ar: 'سيرى هذا النص واسمك ووقته كل من يرى الحادث.',
  },
  retract: { en: 'Retract incident', fr: 'Retirer l’incident', es: 'Retirar el incidente', ar: 'سحب الحادث' },
  retractHint: {
    en: 'The incident leaves every map and feed, and those who were alerted are told. This can’t be undone.',
    fr: 'L’incident disparaît de toutes les cartes et de tous les fils, et les personnes alertées sont prévenues. C’est définitif.',
    es: 'El incidente desaparece de todos los mapas y listas, y se avisa a quienes fueron alertados. No se puede deshacer.',
    ar: 'يُزال الحادث من كل الخرائط والقوائم، ويُبلَّغ من وصلهم التنبيه. لا يمكن التراجع عن ذلك.',
  },
  emptyQueue: {
    en: 'Nothing to review',
    fr: 'Rien à examiner',
    es: 'Nada por revisar',
    ar: 'لا شيء للمراجعة',
  },
  emptyQueueHint: {
    en: 'New reports appear here, the most severe first.',
    fr: 'Les nouveaux signalements apparaissent ici, les plus graves en premier.',
    es: 'Los reportes nuevos aparecen aquí, primero los más graves.',
    ar: 'تظهر البلاغات الجديدة هنا، الأخطر أولًا.',
  },
  likelyDuplicate: {
    en: 'Likely duplicate',
    fr: 'Doublon probable',
    es: 'Posible duplicado',
    ar: 'تكرار محتمل',
  },
  likelyDuplicateOf: {
    en: 'Likely duplicate of',
    fr: 'Doublon probable de',
    es: 'Posible duplicado de',
    ar: 'تكرار محتمل لما يلي',
  },
  distanceAway: { en: '{distance} away', fr: 'à {distance}', es: 'a {distance}', ar: 'على بُعد {distance}' },
  countryHint: {
    en: 'Follows the pin when you save, unless you change it here.',
    fr: 'Suit le repère à l’enregistrement, sauf si vous le changez ici.',
    es: 'Sigue al marcador al guardar, salvo que lo cambie aquí.',
    ar: 'يتبع الدبوس عند الحفظ ما لم تغيِّره هنا.',
  },
  noCountryMatches: {
    en: 'No country has that name',
    fr: 'Aucun pays ne porte ce nom',
    es: 'Ningún país tiene ese nombre',
    ar: 'لا يوجد بلد بهذا الاسم',
  },
});
