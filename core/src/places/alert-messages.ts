import { defineMessages } from '../i18n';

export const placeAlertMessages = defineMessages({
  lockScreen: {
    en: 'A team member crossed a geofence.',
    fr: 'Un membre de l’équipe a franchi une zone surveillée.',
    es: 'Alguien del equipo ha cruzado una geocerca.',
    ar: 'عبر أحد أعضاء الفريق سياجًا جغرافيًا.',
  },
  title: {
    en: '{personName} {geofenceEventKind, select, enter {entered} other {left}} {subject}',
    fr: '{personName} : {geofenceEventKind, select, enter {entrée dans} other {sortie de}} {subject}',
    es: '{personName} {geofenceEventKind, select, enter {entró en} other {salió de}} {subject}',
    ar: '{personName}: {geofenceEventKind, select, enter {دخول إلى} other {خروج من}} {subject}',
  },
});
