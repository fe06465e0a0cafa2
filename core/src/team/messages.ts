import { KIND_NAMES } from '../emergencies/messages';
import { defineMessages } from '../i18n';
import { boardGroupLabels } from '../musters/messages';

export const concernLabels = defineMessages({
  duress: KIND_NAMES.duress,
  sos: KIND_NAMES.sos,
  needsHelp: boardGroupLabels.needsHelp,
  noResponse: boardGroupLabels.noResponse,
  journeyAlarm: { en: 'Journey alarm', fr: 'Alarme de trajet', es: 'Alarma de viaje', ar: 'إنذار رحلة' },
  timerMissed: {
    en: 'Timer missed',
    fr: 'Minuteur manqué',
    es: 'Temporizador vencido',
    ar: 'فات موعد المؤقّت',
  },
  otherEmergency: { en: 'Emergency', fr: 'Urgence', es: 'Emergencia', ar: 'حالة طوارئ' },
  phoneLost: { en: 'Phone lost', fr: 'Téléphone perdu', es: 'Teléfono perdido', ar: 'الهاتف مفقود' },
  timerOverdue: {
    en: 'Timer overdue',
    fr: 'Minuteur dépassé',
    es: 'Temporizador con retraso',
    ar: 'تأخر عن المؤقّت',
  },
  phoneSilent: {
    en: 'Phone silent',
    fr: 'Téléphone muet',
    es: 'Teléfono sin contacto',
    ar: 'انقطع اتصال الهاتف',
  },
  geofenceOff: {
    en: 'Geofence off',
    fr: 'Géorepérage désactivé',
    es: 'Geocerca desactivada',
    ar: 'السياج الجغرافي متوقف',
  },
  lowBattery: { en: 'Low battery', fr: 'Batterie faible', es: 'Batería baja', ar: 'البطارية منخفضة' },
});

export const memberMessages = defineMessages({
  offDuty: { en: 'Off duty', fr: 'Hors service', es: 'Fuera de servicio', ar: 'خارج الدوام' },
  lastCheckIn: {
    en: 'Last check-in {age}',
    fr: 'Dernier signe de vie {age}',
    es: 'Último control {age}',
    ar: 'آخر اطمئنان {age}',
  },
  noCheckIn: {
    en: 'No recent check-in',
    fr: 'Aucun signe de vie récent',
    es: 'Sin control reciente',
    ar: 'لا اطمئنان حديث',
  },
  timer: {
    en: 'Timer due {time}: {task}',
    fr: 'Minuteur jusqu’à {time} : {task}',
    es: 'Temporizador hasta {time}: {task}',
    ar: 'ينتهي المؤقّت {time}: {task}',
  },
  journey: {
    en: 'Travelling: {title}',
    fr: 'En trajet : {title}',
    es: 'De viaje: {title}',
    ar: 'في رحلة: {title}',
  },
  geofenceEvent: {
    en: '{kind, select, enter {Entered} other {Left}} {name} {age}',
    fr: '{kind, select, enter {Entrée dans} other {Sortie de}} {name} {age}',
    es: '{kind, select, enter {Entró en} other {Salió de}} {name} {age}',
    ar: '{kind, select, enter {دخول} other {مغادرة}} {name} {age}',
  },
  insideGeofence: { en: 'Inside {name}', fr: 'Dans {name}', es: 'Dentro de {name}', ar: 'داخل {name}' },
  outsideGeofence: { en: 'Outside {name}', fr: 'Hors de {name}', es: 'Fuera de {name}', ar: 'خارج {name}' },
  position: { en: 'Position {age}', fr: 'Position {age}', es: 'Posición {age}', ar: 'الموقع {age}' },
  noPosition: { en: 'No position', fr: 'Aucune position', es: 'Sin posición', ar: 'لا موقع' },
  battery: {
    en: 'Battery {level, number, percent}',
    fr: 'Batterie {level, number, percent}',
    es: 'Batería {level, number, percent}',
    ar: 'البطارية {level, number, percent}',
  },
  silentSince: {
    en: 'Phone silent since {time}',
    fr: 'Téléphone muet depuis {time}',
    es: 'Teléfono sin contacto desde {time}',
    ar: 'انقطع اتصال الهاتف منذ {time}',
  },
});
