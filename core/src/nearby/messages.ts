import { defineMessages } from '../i18n';

export const proximityLabels = defineMessages({
  near: { en: 'Near the incident', fr: 'Près de l’incident', es: 'Cerca del incidente', ar: 'قرب الحادث' },
  unknown: {
    en: 'Position unknown',
    fr: 'Position inconnue',
    es: 'Posición desconocida',
    ar: 'الموقع غير معروف',
  },
  clear: { en: 'Clear of the area', fr: 'Hors de la zone', es: 'Fuera de la zona', ar: 'خارج المنطقة' },
});

export const nearbyMessages = defineMessages({
  checkInMessage: {
    en: 'Incident reported: {title}. Are you OK?',
    fr: 'Incident signalé : {title}. Allez-vous bien ?',
    es: 'Incidente notificado: {title}. ¿Está bien?',
    ar: 'أُبلغ عن حادث: {title}. هل أنت بخير؟',
  },
  sendCheckIn: {
    en: '{count, plural, =0 {Send check-in} one {Send check-in to # person} other {Send check-in to # people}}',
    fr: '{count, plural, =0 {Demander des nouvelles} one {Demander des nouvelles à # personne} other {Demander des nouvelles à # personnes}}',
    es: '{count, plural, =0 {Enviar control} one {Enviar control a # persona} other {Enviar control a # personas}}',
    ar: '{count, plural, =0 {إرسال طلب اطمئنان} one {إرسال طلب اطمئنان إلى شخص واحد} two {إرسال طلب اطمئنان إلى شخصين} few {إرسال طلب اطمئنان إلى # أشخاص} other {إرسال طلب اطمئنان إلى # شخصًا}}',
  },
  addToCheckIn: {
    en: '{count, plural, =0 {Nobody new to ask} one {Add # person to the check-in} other {Add # people to the check-in}}',
    fr: '{count, plural, =0 {Personne d’autre à solliciter} one {Ajouter # personne à la demande} other {Ajouter # personnes à la demande}}',
    es: '{count, plural, =0 {Nadie más a quien preguntar} one {Añadir # persona al control} other {Añadir # personas al control}}',
    ar: '{count, plural, =0 {لا أحد جديد لسؤاله} other {إضافة # إلى طلب الاطمئنان}}',
  },
  checkInRunning: {
    en: 'Check-in running',
    fr: 'Demande de nouvelles en cours',
    es: 'Control en curso',
    ar: 'طلب اطمئنان جارٍ',
  },
  includeUnknown: {
    en: 'Also ask those with no recent position ({count, number})',
    fr: 'Inclure ceux sans position récente ({count, number})',
    es: 'Incluir a quienes no tienen posición reciente ({count, number})',
    ar: 'اسأل أيضًا من لا موقع حديث لهم ({count, number})',
  },
  distance: { en: '{distance} away', fr: 'À {distance}', es: 'A {distance}', ar: 'على بعد {distance}' },
  insideArea: { en: 'Inside the area', fr: 'Dans la zone', es: 'Dentro de la zona', ar: 'داخل المنطقة' },
});
