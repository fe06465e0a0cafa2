import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  privacy: { en: 'Privacy', fr: 'Confidentialité', es: 'Privacidad', ar: 'الخصوصية' },
  offDuty: { en: 'Off duty', fr: 'Hors service', es: 'Fuera de servicio', ar: 'خارج الدوام' },
  backOnDuty: {
    en: 'Back on duty',
    fr: 'Reprise du service',
    es: 'De vuelta al servicio',
    ar: 'العودة إلى الدوام',
  },
  offDutyHint: {
    en: 'Stops position sharing, geofences and nearby alerts. SOS, timers and journeys still work, and use your position.',
    fr: 'Arrête le partage de position, les zones surveillées et les alertes de proximité. Le SOS, les minuteurs et les trajets restent actifs et utilisent votre position.',
    es: 'Detiene la ubicación compartida, las geocercas y las alertas cercanas. El SOS, los temporizadores y los viajes siguen funcionando y usan su ubicación.',
    ar: 'يوقف مشاركة الموقع والنطاقات الجغرافية وتنبيهات الحوادث القريبة. تظل الاستغاثة والمؤقتات والرحلات تعمل وتستخدم موقعك.',
  },
  offDutyNotice: {
    en: 'Off duty: position and geofences are paused',
    fr: 'Hors service : position et zones surveillées en pause',
    es: 'Fuera de servicio: ubicación y geocercas en pausa',
    ar: 'خارج الدوام: الموقع والنطاقات الجغرافية متوقفة',
  },
  dutyChangeUnsent: {
    en: 'In effect on this phone. Your managers will see it once you are online.',
    fr: 'Appliqué sur ce téléphone. Vos responsables le verront dès votre retour en ligne.',
    es: 'Ya se aplica en este teléfono. Sus responsables lo verán cuando tenga conexión.',
    ar: 'سارٍ على هذا الهاتف. سيراه مديروك عند عودة الاتصال.',
  },
  whatIsShared: {
    en: 'What is shared',
    fr: 'Ce qui est partagé',
    es: 'Qué se comparte',
    ar: 'ما تتم مشاركته',
  },
  whatIsSharedHint: {
    en: 'Check who can see your position, and who has.',
    fr: 'Vérifiez qui peut voir votre position, et qui l’a reçue.',
    es: 'Compruebe quién puede ver su ubicación y quién la ha recibido.',
    ar: 'تحقق ممن يمكنه رؤية موقعك وممن وصل إليه.',
  },
  needsConnection: {
    en: 'Go online to see this.',
    fr: 'Connectez-vous au réseau pour l’afficher.',
    es: 'Conéctese para verlo.',
    ar: 'اتصل بالشبكة لعرض ذلك.',
  },

  yourPosition: { en: 'Your position', fr: 'Votre position', es: 'Su ubicación', ar: 'موقعك' },
  storedPosition: {
    en: 'Last shared',
    fr: 'Dernier partage',
    es: 'Última compartida',
    ar: 'آخر موقع تمت مشاركته',
  },
  noStoredPosition: {
    en: 'The server holds no current position for you.',
    fr: 'Le serveur n’a aucune position actuelle pour vous.',
    es: 'El servidor no guarda ninguna ubicación actual suya.',
    ar: 'لا يحتفظ الخادم بموقع حالي لك.',
  },
  backgroundTracking: {
    en: 'In the background',
    fr: 'En arrière-plan',
    es: 'En segundo plano',
    ar: 'في الخلفية',
  },
  trackingNotNeeded: {
    en: 'Used only for a geofence, a safety timer, a journey or an emergency.',
    fr: 'Uniquement pour une zone surveillée, un minuteur de sécurité, un trajet ou une urgence.',
    es: 'Solo se usa para una geocerca, un temporizador de seguridad, un viaje o una emergencia.',
    ar: 'يُستخدم فقط لنطاق جغرافي أو مؤقت سلامة أو رحلة أو حالة طوارئ.',
  },
  on: { en: 'On', fr: 'Activé', es: 'Activo', ar: 'مفعّل' },
  off: { en: 'Off', fr: 'Désactivé', es: 'Inactivo', ar: 'متوقف' },
  positionFootnote: {
    en: 'On duty, it is also sent when you open the app and with each safety action. Outside an emergency or a journey only the latest one is kept, for up to {days, plural, one {# day} other {# days}}.',
    fr: 'En service, elle est aussi envoyée à l’ouverture de l’application et à chaque action de sécurité. Hors urgence ou trajet, seule la dernière est conservée, {days, plural, one {# jour} other {# jours}} au plus.',
    es: 'De servicio, también se envía al abrir la aplicación y con cada acción de seguridad. Fuera de una emergencia o un viaje solo se guarda la última, hasta {days, plural, one {# día} other {# días}}.',
    ar: 'أثناء الدوام، يُرسل أيضًا عند فتح التطبيق ومع كل إجراء سلامة. خارج حالات الطوارئ والرحلات يُحفظ آخر موقع فقط، لمدة أقصاها {days, plural, one {يوم واحد} two {يومان} few {# أيام} many {# يومًا} other {# يوم}}.',
  },

  whoSeesWhat: { en: 'Who sees what', fr: 'Qui voit quoi', es: 'Quién ve qué', ar: 'من يرى ماذا' },
  managers: { en: 'Your managers', fr: 'Vos responsables', es: 'Sus responsables', ar: 'مديروك' },
  managersSee: {
    en: 'Your latest position, battery, last contact, timers, answers, geofence events and contact details.',
    fr: 'Votre dernière position, votre batterie, votre dernier contact, vos minuteurs, réponses, passages de zone et coordonnées.',
    es: 'Su última ubicación, batería, último contacto, temporizadores, respuestas, eventos de geocerca y datos de contacto.',
    ar: 'آخر موقع لك والبطارية وآخر اتصال والمؤقتات والردود وأحداث النطاق الجغرافي وبيانات الاتصال.',
  },
  alertedPeople: {
    en: 'Whoever is alerted in an emergency',
    fr: 'Les personnes alertées en cas d’urgence',
    es: 'Quien reciba la alerta en una emergencia',
    ar: 'من يتم تنبيههم في حالة الطوارئ',
  },
  alertedPeopleSee: {
    en: 'Your phone number, and your position until the emergency is closed, even off duty.',
    fr: 'Votre numéro, et votre position jusqu’à la clôture de l’urgence, même hors service.',
    es: 'Su teléfono, y su ubicación hasta que se cierre la emergencia, incluso fuera de servicio.',
    ar: 'رقم هاتفك، وموقعك حتى إغلاق حالة الطوارئ، حتى خارج الدوام.',
  },
  admins: { en: 'Admins', fr: 'Administrateurs', es: 'Administradores', ar: 'المسؤولون' },
  adminsSee: {
    en: 'Your account and a log of your actions. That role alone never shows your position.',
    fr: 'Votre compte et un journal de vos actions. Ce rôle seul ne donne jamais accès à votre position.',
    es: 'Su cuenta y un registro de sus acciones. Ese rol por sí solo nunca muestra su ubicación.',
    ar: 'حسابك وسجل إجراءاتك. هذا الدور وحده لا يُظهر موقعك أبدًا.',
  },
  nobody: {
    en: 'Nobody at the moment',
    fr: 'Personne pour le moment',
    es: 'Nadie por ahora',
    ar: 'لا أحد حاليًا',
  },
  namesNeedConnection: {
    en: 'Their names appear once the server can be reached.',
    fr: 'Leurs noms s’afficheront dès que le serveur sera joignable.',
    es: 'Sus nombres aparecerán cuando haya conexión con el servidor.',
    ar: 'تظهر أسماؤهم عند إمكان الوصول إلى الخادم.',
  },

  geofences: {
    en: 'Geofences that watch you',
    fr: 'Zones surveillées qui vous concernent',
    es: 'Geocercas que le supervisan',
    ar: 'النطاقات الجغرافية التي تراقبك',
  },
  noGeofences: {
    en: 'No geofence watches you.',
    fr: 'Aucune zone surveillée ne vous concerne.',
    es: 'Ninguna geocerca le supervisa.',
    ar: 'لا يراقبك أي نطاق جغرافي.',
  },
  geofencesFootnote: {
    en: 'Your managers are told when you enter or leave one of these areas.',
    fr: 'Vos responsables sont prévenus quand vous entrez dans l’une de ces zones ou en sortez.',
    es: 'Se avisa a sus responsables cuando entra en una de estas zonas o sale de ella.',
    ar: 'يُبلَّغ مديروك عند دخولك إحدى هذه المناطق أو خروجك منها.',
  },
  inside: { en: 'Inside', fr: 'Dedans', es: 'Dentro', ar: 'في الداخل' },
  outside: { en: 'Outside', fr: 'Dehors', es: 'Fuera', ar: 'في الخارج' },
  paused: { en: 'Paused', fr: 'En pause', es: 'En pausa', ar: 'متوقف مؤقتًا' },
  noFixYet: { en: 'No position', fr: 'Sans position', es: 'Sin ubicación', ar: 'لا يوجد موقع' },
  geofenceOff: { en: 'Geofence off', fr: 'Zone désactivée', es: 'Geocerca inactiva', ar: 'النطاق متوقف' },
  permissionReason: {
    en: 'The geofence “{name}” tells your managers when you enter or leave its area. To notice that while the app is closed, it needs “Always” location. “Off duty” in Settings pauses it at any time.',
    fr: 'La zone « {name} » prévient vos responsables quand vous y entrez ou en sortez. Pour le détecter application fermée, la localisation doit être sur « Toujours ». « Hors service », dans les réglages, la met en pause à tout moment.',
    es: 'La geocerca «{name}» avisa a sus responsables cuando entra o sale de su zona. Para detectarlo con la aplicación cerrada necesita la ubicación en «Siempre». «Fuera de servicio», en Ajustes, la pausa cuando quiera.',
    ar: 'يُبلغ النطاق الجغرافي «{name}» مديريك عند دخولك منطقته أو خروجك منها. ولرصد ذلك والتطبيق مغلق، يلزم السماح بالموقع «دائمًا». يمكنك إيقافه في أي وقت من «خارج الدوام» في الإعدادات.',
  },

  disclosures: {
    en: 'Shared in emergencies',
    fr: 'Partages lors d’urgences',
    es: 'Compartida en emergencias',
    ar: 'المشاركة في حالات الطوارئ',
  },
  noDisclosures: {
    en: 'No emergency has sent your position to anyone.',
    fr: 'Aucune urgence n’a transmis votre position.',
    es: 'Ninguna emergencia ha enviado su ubicación a nadie.',
    ar: 'لم تُرسل أي حالة طوارئ موقعك إلى أحد.',
  },
  sentTo: { en: 'Sent to {names}', fr: 'Envoyée à {names}', es: 'Enviada a {names}', ar: 'أُرسل إلى {names}' },
  stillOpen: { en: 'Open', fr: 'En cours', es: 'Abierta', ar: 'مفتوحة' },
});

/** By `TrackingProblem`. */
export const trackingProblemMessages = defineMessages({
  locationDisabled: {
    en: 'Switch on location in the phone’s settings.',
    fr: 'Activez la localisation dans les réglages du téléphone.',
    es: 'Active la ubicación en los ajustes del teléfono.',
    ar: 'فعّل الموقع في إعدادات الهاتف.',
  },
  permissionMissing: {
    en: 'It needs “Always” location to work.',
    fr: 'La localisation doit être sur « Toujours ».',
    es: 'Necesita la ubicación en «Siempre» para funcionar.',
    ar: 'يلزم السماح بالموقع «دائمًا» ليعمل.',
  },
  trackingRefused: {
    en: 'The phone refused to locate you in the background. Check this app’s settings.',
    fr: 'Le téléphone refuse la localisation en arrière-plan. Vérifiez les réglages de l’application.',
    es: 'El teléfono rechazó la ubicación en segundo plano. Revise los ajustes de esta aplicación.',
    ar: 'رفض الهاتف تحديد موقعك في الخلفية. تحقق من إعدادات هذا التطبيق.',
  },
  locationApproximate: {
    en: 'It needs precise location. Switch that on in this app’s settings.',
    fr: 'Il faut la position exacte. Activez-la dans les réglages de l’application.',
    es: 'Necesita la ubicación precisa. Actívela en los ajustes de esta aplicación.',
    ar: 'يحتاج إلى الموقع الدقيق. فعّله من إعدادات هذا التطبيق.',
  },
});
