import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  title: {
    en: 'Alarm checklist',
    fr: 'Vérification des alarmes',
    es: 'Comprobación de alarmas',
    ar: 'قائمة فحص الإنذار',
  },
  ready: { en: 'Ready', fr: 'Prêt', es: 'Listo', ar: 'جاهز' },
  problemCount: {
    en: '{count, number} to fix',
    fr: '{count, number} à corriger',
    es: '{count, number} por corregir',
    ar: 'يلزم إصلاح {count, number}',
  },
  footnote: {
    en: 'The app can’t check the volume, a silent switch or a phone maker’s own battery saver. Don’t force it to close while you work.',
    fr: 'L’application ne peut vérifier ni le volume, ni le mode silencieux, ni l’économiseur de batterie du fabricant. Ne forcez pas sa fermeture pendant le travail.',
    es: 'La aplicación no puede comprobar el volumen, el modo silencio ni el ahorro de batería del fabricante. No fuerce su cierre mientras trabaja.',
    ar: 'لا يستطيع التطبيق فحص مستوى الصوت أو مفتاح الصامت أو موفّر البطارية الخاص بالشركة المصنّعة. لا تغلقه بالقوة أثناء عملك.',
  },

  granted: { en: 'Allowed', fr: 'Autorisé', es: 'Permitido', ar: 'مسموح' },
  denied: { en: 'Denied', fr: 'Refusé', es: 'Denegado', ar: 'مرفوض' },
  undetermined: { en: 'Not set', fr: 'À définir', es: 'Sin definir', ar: 'غير محدد' },
  on: { en: 'On', fr: 'Activé', es: 'Activo', ar: 'مفعّل' },
  off: { en: 'Off', fr: 'Désactivé', es: 'Inactivo', ar: 'متوقف' },
  allow: { en: 'Allow', fr: 'Autoriser', es: 'Permitir', ar: 'سماح' },

  connection: { en: 'Connection', fr: 'Connexion', es: 'Conexión', ar: 'الاتصال' },
  online: { en: 'Online', fr: 'En ligne', es: 'En línea', ar: 'متصل' },
  offline: { en: 'Offline', fr: 'Hors ligne', es: 'Sin conexión', ar: 'غير متصل' },
  connecting: { en: 'Connecting', fr: 'En cours', es: 'Conectando', ar: 'جارٍ الاتصال' },
  expired: { en: 'Expired', fr: 'Expirée', es: 'Caducada', ar: 'منتهية' },
  connectionProblem: {
    en: 'An SOS or check-in waits on this phone until the server can be reached. Find a signal or Wi-Fi.',
    fr: 'Un SOS ou un pointage reste sur ce téléphone tant que le serveur est injoignable. Cherchez du réseau ou un Wi-Fi.',
    es: 'Un SOS o una confirmación espera en este teléfono hasta que haya conexión con el servidor. Busque señal o wifi.',
    ar: 'تبقى الاستغاثة أو تأكيد السلامة على هذا الهاتف حتى يمكن الوصول إلى الخادم. ابحث عن إشارة أو شبكة Wi-Fi.',
  },
  expiredProblem: {
    en: 'New alerts don’t appear in the app until you sign in again.',
    fr: 'Les nouvelles alertes n’apparaissent pas dans l’application avant votre reconnexion.',
    es: 'Las alertas nuevas no aparecen en la aplicación hasta que vuelva a iniciar sesión.',
    ar: 'لن تظهر التنبيهات الجديدة في التطبيق حتى تسجّل الدخول مجددًا.',
  },

  emergencyNumber: {
    en: 'Emergency number',
    fr: 'Numéro d’urgence',
    es: 'Número de emergencia',
    ar: 'رقم الطوارئ',
  },
  configured: { en: 'Set', fr: 'Défini', es: 'Definido', ar: 'محدد' },
  emergencyNumberProblem: {
    en: 'There is nobody to text or call if an SOS can’t reach the server. Ask your administrator to add a number.',
    fr: 'Personne à joindre par SMS ou par appel si un SOS n’atteint pas le serveur. Demandez à votre administrateur d’ajouter un numéro.',
    es: 'No hay a quién escribir ni llamar si un SOS no llega al servidor. Pida a su administrador que añada un número.',
    ar: 'لا يوجد من تراسله أو تتصل به إذا لم تصل الاستغاثة إلى الخادم. اطلب من المسؤول إضافة رقم.',
  },

  notifications: { en: 'Notifications', fr: 'Notifications', es: 'Notificaciones', ar: 'الإشعارات' },
  notificationsProblem: {
    en: 'Without notifications, alerts and timer reminders can’t reach you while the app is closed.',
    fr: 'Sans notifications, les alertes et rappels de minuteur ne vous parviennent pas quand l’application est fermée.',
    es: 'Sin notificaciones, las alertas y los recordatorios del temporizador no le llegan con la aplicación cerrada.',
    ar: 'من دون الإشعارات لن تصلك التنبيهات وتذكيرات المؤقت عندما يكون التطبيق مغلقًا.',
  },
  notificationsNotice: {
    en: 'Turn on notifications so that alerts reach you',
    fr: 'Activez les notifications pour recevoir les alertes',
    es: 'Active las notificaciones para recibir las alertas',
    ar: 'فعّل الإشعارات لتصلك التنبيهات',
  },
  emergencySound: {
    en: 'Emergency sound',
    fr: 'Son d’urgence',
    es: 'Sonido de emergencia',
    ar: 'صوت الطوارئ',
  },
  emergencySoundProblem: {
    en: 'Emergency notifications are muted, so you could miss an SOS.',
    fr: 'Les notifications d’urgence sont muettes : vous pourriez manquer un SOS.',
    es: 'Las notificaciones de emergencia están silenciadas, así que podría no oír un SOS.',
    ar: 'إشعارات الطوارئ مكتومة، وقد تفوتك استغاثة.',
  },

  doNotDisturb: {
    en: 'Ring in Do Not Disturb',
    fr: 'Sonner malgré Ne pas déranger',
    es: 'Sonar con No molestar',
    ar: 'الرنين في وضع عدم الإزعاج',
  },
  doNotDisturbProblem: {
    en: 'Do Not Disturb or a Focus can silence an emergency.',
    fr: 'Le mode Ne pas déranger ou Concentration peut rendre une urgence muette.',
    es: 'No molestar o un modo de concentración puede silenciar una emergencia.',
    ar: 'قد يكتم وضع عدم الإزعاج أو التركيز صوت الطوارئ.',
  },
  fullScreen: {
    en: 'Full-screen alarms',
    fr: 'Alarmes en plein écran',
    es: 'Alarmas a pantalla completa',
    ar: 'إنذارات بملء الشاشة',
  },
  fullScreenProblem: {
    en: 'An emergency rings, but can’t turn the screen on while the phone is locked.',
    fr: 'Une urgence sonne, mais ne peut pas allumer l’écran quand le téléphone est verrouillé.',
    es: 'Una emergencia suena, pero no puede encender la pantalla con el teléfono bloqueado.',
    ar: 'يرنّ تنبيه الطوارئ لكنه لا يستطيع تشغيل الشاشة والهاتف مقفل.',
  },
  exactAlarms: {
    en: 'Alarms and reminders',
    fr: 'Alarmes et rappels',
    es: 'Alarmas y recordatorios',
    ar: 'المنبّهات والتذكيرات',
  },
  exactAlarmsProblem: {
    en: 'Without this permission, a timer’s reminder can come up to an hour late when you have no signal.',
    fr: 'Sans cette autorisation, le rappel d’un minuteur peut avoir jusqu’à une heure de retard hors réseau.',
    es: 'Sin este permiso, el recordatorio de un temporizador puede llegar hasta una hora tarde si no hay señal.',
    ar: 'من دون هذا الإذن قد يتأخر تذكير المؤقت حتى ساعة عند انقطاع الإشارة.',
  },
  battery: {
    en: 'Unrestricted battery',
    fr: 'Batterie sans restriction',
    es: 'Batería sin restricciones',
    ar: 'بطارية بلا قيود',
  },
  batteryProblem: {
    en: 'Battery optimization can delay alerts, and stop the app from sending while the phone is locked.',
    fr: 'L’optimisation de la batterie peut retarder les alertes et empêcher les envois quand le téléphone est verrouillé.',
    es: 'La optimización de batería puede retrasar las alertas e impedir los envíos con el teléfono bloqueado.',
    ar: 'قد يؤخر تحسين البطارية التنبيهات ويمنع التطبيق من الإرسال والهاتف مقفل.',
  },

  push: { en: 'Push delivery', fr: 'Réception push', es: 'Entrega push', ar: 'تسليم الإشعارات' },
  pushUnregisteredProblem: {
    en: 'This phone isn’t registered for push yet, so alerts arrive only while the app is open.',
    fr: 'Ce téléphone n’est pas encore enregistré : les alertes n’arrivent que si l’application est ouverte.',
    es: 'Este teléfono aún no está registrado, así que las alertas solo llegan con la aplicación abierta.',
    ar: 'هذا الهاتف غير مسجّل بعد، لذا لا تصل التنبيهات إلا والتطبيق مفتوح.',
  },
  pushUnconfiguredProblem: {
    en: 'Your organization’s server doesn’t send pushes, so the app shows alerts only while it is open. Tell your administrator.',
    fr: 'Le serveur de votre organisation n’envoie pas de push : l’application n’affiche les alertes que si elle est ouverte. Prévenez votre administrateur.',
    es: 'El servidor de su organización no envía push, así que la aplicación solo muestra alertas cuando está abierta. Avise a su administrador.',
    ar: 'خادم منظمتك لا يرسل إشعارات فورية، لذا لا يعرض التطبيق التنبيهات إلا وهو مفتوح. أبلغ المسؤول.',
  },
  registerPhone: {
    en: 'Register this phone',
    fr: 'Enregistrer ce téléphone',
    es: 'Registrar este teléfono',
    ar: 'تسجيل هذا الهاتف',
  },
  pushServiceUnreachable: {
    en: 'This phone’s push service didn’t answer. Check your connection and try again.',
    fr: 'Le service push du téléphone n’a pas répondu. Vérifiez votre connexion et réessayez.',
    es: 'El servicio push del teléfono no respondió. Revise su conexión y vuelva a intentarlo.',
    ar: 'لم تستجب خدمة الإشعارات في هذا الهاتف. تحقق من اتصالك وحاول مجددًا.',
  },

  location: { en: 'Location', fr: 'Localisation', es: 'Ubicación', ar: 'الموقع' },
  locationProblem: {
    en: 'Without your location, an SOS can’t tell responders where you are.',
    fr: 'Sans votre position, un SOS ne peut pas indiquer aux intervenants où vous êtes.',
    es: 'Sin su ubicación, un SOS no puede indicar al personal de respuesta dónde está.',
    ar: 'من دون موقعك لا يمكن للاستغاثة إبلاغ المستجيبين بمكانك.',
  },
  locationDisabledProblem: {
    en: 'Location is switched off for the whole phone, so an SOS can’t say where you are. Switch it on in the phone’s settings.',
    fr: 'La localisation est désactivée sur tout le téléphone : un SOS ne peut pas indiquer où vous êtes. Activez-la dans les réglages du téléphone.',
    es: 'La ubicación está desactivada en todo el teléfono, así que un SOS no puede indicar dónde está. Actívela en los ajustes del teléfono.',
    ar: 'خدمة الموقع متوقفة في الهاتف كله، لذا لا يمكن للاستغاثة تحديد مكانك. فعّلها من إعدادات الهاتف.',
  },
  backgroundLocation: {
    en: 'Background location',
    fr: 'Position en arrière-plan',
    es: 'Ubicación en segundo plano',
    ar: 'الموقع في الخلفية',
  },
  backgroundLocationProblem: {
    en: 'Without “Always” location, geofences are off, and your position may stop updating during a timer or SOS when you leave the app.',
    fr: 'Sans la localisation « Toujours », les zones surveillées sont inactives et votre position peut ne plus être actualisée pendant un minuteur ou un SOS si vous quittez l’application.',
    es: 'Sin la ubicación «Siempre», las geocercas no funcionan y su posición puede dejar de actualizarse durante un temporizador o SOS si sale de la aplicación.',
    ar: 'من دون إذن الموقع «دائمًا» تتوقف النطاقات الجغرافية، وقد لا يُحدَّث موقعك أثناء المؤقت أو الاستغاثة عند مغادرة التطبيق.',
  },
  approximate: { en: 'Approximate', fr: 'Approximative', es: 'Aproximada', ar: 'تقريبي' },
  approximateProblem: {
    en: 'Without precise location, an SOS can be kilometres out and geofences don’t work.',
    fr: 'Sans la position exacte, un SOS peut se tromper de plusieurs kilomètres et les zones surveillées ne fonctionnent pas.',
    es: 'Sin la ubicación precisa, un SOS puede desviarse kilómetros y las geocercas no funcionan.',
    ar: 'من دون الموقع الدقيق قد يخطئ موقع الاستغاثة بكيلومترات، ولا تعمل النطاقات الجغرافية.',
  },
});
