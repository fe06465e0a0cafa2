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
  changedLockScreen: {
    en: 'A geofence that watches your team was changed or deleted.',
    fr: 'Une zone qui suit votre équipe a été modifiée ou supprimée.',
    es: 'Se cambió o eliminó una geocerca que supervisa a su equipo.',
    ar: 'عُدّل أو حُذف نطاق جغرافي يراقب فريقك.',
  },
  changedTitle: {
    en: '{editorName} changed the geofence {subject}',
    fr: '{editorName} a modifié la zone {subject}',
    es: '{editorName} cambió la geocerca {subject}',
    ar: 'عدّل {editorName} النطاق الجغرافي {subject}',
  },
  importedTitle: {
    en: 'An import changed the geofence {subject}',
    fr: 'Un import a modifié la zone {subject}',
    es: 'Una importación cambió la geocerca {subject}',
    ar: 'عدّلت عملية استيراد النطاق الجغرافي {subject}',
  },
  changedText: {
    en: 'It watches members of your team. Check its outline and its alerts.',
    fr: 'Elle suit des membres de votre équipe. Vérifiez son contour et ses alertes.',
    es: 'Supervisa a miembros de su equipo. Revise su contorno y sus alertas.',
    ar: 'إنه يراقب أعضاء من فريقك. راجع حدوده وتنبيهاته.',
  },
  removedText: {
    en: 'It no longer watches {names}.',
    fr: 'Elle ne suit plus {names}.',
    es: 'Ya no supervisa a {names}.',
    ar: 'لم يعد يراقب {names}.',
  },
  deletedTitle: {
    en: '{editorName} deleted the geofence {subject}',
    fr: '{editorName} a supprimé la zone {subject}',
    es: '{editorName} eliminó la geocerca {subject}',
    ar: 'حذف {editorName} النطاق الجغرافي {subject}',
  },
  deletedText: {
    en: 'It no longer watches the members of your team.',
    fr: 'Elle ne suit plus les membres de votre équipe.',
    es: 'Ya no supervisa a los miembros de su equipo.',
    ar: 'لم يعد يراقب أعضاء فريقك.',
  },
});
