import { defineMessages } from '@safety/core/i18n';
import { editorMessages } from '@safety/core/places/messages';

export const messages = defineMessages({
  ...editorMessages,
  places: { en: 'Places', fr: 'Lieux', es: 'Lugares', ar: 'الأماكن' },
  addPlace: { en: 'Add a place', fr: 'Ajouter un lieu', es: 'Añadir un lugar', ar: 'إضافة مكان' },
  searchPlaces: {
    en: 'Search places',
    fr: 'Rechercher un lieu',
    es: 'Buscar lugares',
    ar: 'البحث في الأماكن',
  },
  noMatches: {
    en: 'Nothing matches this search.',
    fr: 'Aucun résultat pour cette recherche.',
    es: 'Nada coincide con esta búsqueda.',
    ar: 'لا توجد نتائج لهذا البحث.',
  },
  noPlaces: {
    en: 'No places yet',
    fr: 'Aucun lieu pour l’instant',
    es: 'Aún no hay lugares',
    ar: 'لا توجد أماكن بعد',
  },
  noPlacesHint: {
    en: 'Mark your sites, hazards and assembly points, or draw a geofence.',
    fr: 'Indiquez vos sites, dangers et points de rassemblement, ou tracez une zone surveillée.',
    es: 'Marque sus sitios, peligros y puntos de encuentro, o dibuje una geocerca.',
    ar: 'حدّد مواقع العمل والمخاطر ونقاط التجمع، أو ارسم نطاقًا جغرافيًا.',
  },
  watchedCount: {
    en: '{count, plural, =0 {Watches nobody} one {Watches # member} other {Watches # members}}',
    fr: '{count, plural, =0 {Aucun membre suivi} one {# membre suivi} other {# membres suivis}}',
    es: '{count, plural, =0 {No supervisa a nadie} one {Supervisa a # miembro} other {Supervisa a # miembros}}',
    ar: '{count, plural, =0 {لا يراقب أحدًا} one {يراقب عضوًا واحدًا} two {يراقب عضوين} few {يراقب # أعضاء} many {يراقب # عضوًا} other {يراقب # عضو}}',
  },

  name: { en: 'Name', fr: 'Nom', es: 'Nombre', ar: 'الاسم' },
  nameMissing: { en: 'Enter a name.', fr: 'Saisissez un nom.', es: 'Escriba un nombre.', ar: 'أدخل اسمًا.' },
  type: { en: 'Type', fr: 'Type', es: 'Tipo', ar: 'النوع' },
  note: { en: 'Note', fr: 'Note', es: 'Nota', ar: 'ملاحظة' },
  noteHint: {
    en: 'Optional. Everyone who gets this place can read it.',
    fr: 'Facultatif. Tous ceux qui reçoivent ce lieu peuvent la lire.',
    es: 'Opcional. Quien reciba este lugar puede leerla.',
    ar: 'اختيارية. يمكن لكل من يصله هذا المكان قراءتها.',
  },
  location: { en: 'Location', fr: 'Emplacement', es: 'Ubicación', ar: 'الموقع' },
  locationHint: {
    en: 'Tap the map to drop the pin.',
    fr: 'Touchez la carte pour placer le repère.',
    es: 'Toque el mapa para colocar el marcador.',
    ar: 'اضغط على الخريطة لوضع الدبوس.',
  },
  locationMissing: {
    en: 'Drop the pin, or enter a latitude and a longitude.',
    fr: 'Placez le repère, ou saisissez une latitude et une longitude.',
    es: 'Coloque el marcador o escriba una latitud y una longitud.',
    ar: 'ضع الدبوس، أو أدخل خط العرض وخط الطول.',
  },

  outline: { en: 'Outline', fr: 'Contour', es: 'Contorno', ar: 'الحدود' },
  outlineHint: {
    en: 'Tap the map to add each corner in turn. Hold and drag a corner to move it.',
    fr: 'Touchez la carte pour ajouter les sommets un à un. Maintenez un sommet pour le déplacer.',
    es: 'Toque el mapa para añadir los vértices en orden. Mantenga pulsado un vértice para moverlo.',
    ar: 'اضغط على الخريطة لإضافة الزوايا بالترتيب. اضغط مطولًا على زاوية واسحبها لتحريكها.',
  },
  vertexCount: {
    en: '{count, plural, one {# corner} other {# corners}}',
    fr: '{count, plural, one {# sommet} other {# sommets}}',
    es: '{count, plural, one {# vértice} other {# vértices}}',
    ar: 'الزوايا: {count, number}',
  },
  undo: { en: 'Undo', fr: 'Annuler', es: 'Deshacer', ar: 'تراجع' },
  clear: { en: 'Clear', fr: 'Effacer', es: 'Borrar', ar: 'مسح' },

  chooseMembers: {
    en: 'Choose members',
    fr: 'Choisir les membres',
    es: 'Elegir miembros',
    ar: 'اختيار الأعضاء',
  },
  nobodyChosen: {
    en: 'Nobody chosen',
    fr: 'Personne n’est choisi',
    es: 'Nadie elegido',
    ar: 'لم يتم اختيار أحد',
  },
  searchMembers: {
    en: 'Search by name or team',
    fr: 'Nom ou équipe',
    es: 'Buscar por nombre o equipo',
    ar: 'البحث بالاسم أو الفريق',
  },
  selectAll: {
    en: 'Select all ({count, number})',
    fr: 'Tout sélectionner ({count, number})',
    es: 'Seleccionar todos ({count, number})',
    ar: 'تحديد الكل ({count, number})',
  },
  noMembers: {
    en: 'Nobody to choose',
    fr: 'Personne à choisir',
    es: 'No hay nadie que elegir',
    ar: 'لا يوجد من تختاره',
  },
  noMembersHint: {
    en: 'You can watch only members of the teams that you manage. An admin assigns teams.',
    fr: 'Vous ne pouvez suivre que les membres des équipes dont vous êtes responsable. Un administrateur attribue les équipes.',
    es: 'Solo puede supervisar a miembros de los equipos que dirige. Un administrador asigna los equipos.',
    ar: 'يمكنك مراقبة أعضاء الفرق التي تديرها فقط. يتولى المسؤول تعيين الفرق.',
  },

  formIncomplete: {
    en: 'Not saved. Check the marked fields.',
    fr: 'Non enregistré. Vérifiez les champs signalés.',
    es: 'No se guardó. Revise los campos marcados.',
    ar: 'لم يتم الحفظ. راجع الحقول المحددة.',
  },
  deletedMeanwhile: {
    en: 'Someone has deleted this place',
    fr: 'Quelqu’un a supprimé ce lieu',
    es: 'Alguien ha eliminado este lugar',
    ar: 'حذف أحدهم هذا المكان',
  },
  saveAsNew: {
    en: 'Save as a new place',
    fr: 'Enregistrer comme nouveau lieu',
    es: 'Guardar como lugar nuevo',
    ar: 'حفظ كمكان جديد',
  },
  watchesYou: {
    en: 'Watches you',
    fr: 'Vous concerne',
    es: 'Lo supervisa a usted',
    ar: 'يراقبك',
  },
  doesNotWatchYou: {
    en: 'Does not watch you',
    fr: 'Ne vous concerne pas',
    es: 'No lo supervisa a usted',
    ar: 'لا يراقبك',
  },
  noPlacesWorkerHint: {
    en: 'Your managers add sites, hazards and assembly points.',
    fr: 'Vos responsables ajoutent les sites, les dangers et les points de rassemblement.',
    es: 'Sus responsables añaden los sitios, peligros y puntos de encuentro.',
    ar: 'يضيف مديروك المواقع والأخطار ونقاط التجمّع.',
  },
  savedOffline: {
    en: 'This change takes effect for others once you are online.',
    fr: 'Cette modification s’appliquera aux autres dès votre retour en ligne.',
    es: 'Este cambio se aplicará a los demás cuando tenga conexión.',
    ar: 'يسري هذا التغيير على الآخرين عند عودة الاتصال.',
  },
  deleteTitle: {
    en: 'Delete “{name}”?',
    fr: 'Supprimer « {name} » ?',
    es: '¿Eliminar «{name}»?',
    ar: 'حذف «{name}»؟',
  },

  saveWrite: { en: '{type}: {name}', fr: '{type} : {name}', es: '{type}: {name}', ar: '{type}: {name}' },
  deleteWrite: {
    en: 'Deletion: {type}',
    fr: 'Suppression : {type}',
    es: 'Eliminación: {type}',
    ar: 'حذف: {type}',
  },
  enterWrite: {
    en: 'You entered {name}',
    fr: 'Entrée dans {name}',
    es: 'Entró en {name}',
    ar: 'دخلت {name}',
  },
  exitWrite: { en: 'You left {name}', fr: 'Sortie de {name}', es: 'Salió de {name}', ar: 'غادرت {name}' },
  addVertex: { en: 'Add corner', fr: 'Ajouter le sommet', es: 'Añadir vértice', ar: 'إضافة زاوية' },
  vertexMissing: {
    en: 'Enter a latitude and a longitude.',
    fr: 'Saisissez une latitude et une longitude.',
    es: 'Escriba una latitud y una longitud.',
    ar: 'أدخل خط العرض وخط الطول.',
  },
});

/** What deleting does, by `PlaceType`. */
export const deletionMessages = defineMessages({
  poi: {
    en: 'It disappears from everyone’s map.',
    fr: 'Il disparaîtra de la carte de tous.',
    es: 'Desaparecerá del mapa de todos.',
    ar: 'ستختفي من خريطة الجميع.',
  },
  assemblyPoint: {
    en: 'It disappears from everyone’s map. A muster that already uses it keeps it.',
    fr: 'Il disparaîtra de la carte de tous. Un rassemblement qui l’utilise déjà le conserve.',
    es: 'Desaparecerá del mapa de todos. Un recuento que ya lo use lo conserva.',
    ar: 'ستختفي من خريطة الجميع، وتبقى في أي تجمع يستخدمها بالفعل.',
  },
  geofence: {
    en: 'It stops watching everyone, and their other managers are told. Past events are kept. Only an admin can delete a geofence that watches other teams.',
    fr: 'Elle ne suit plus personne, et les autres responsables concernés sont prévenus. Les événements passés sont conservés. Seul un administrateur peut supprimer une zone qui suit d’autres équipes.',
    es: 'Deja de supervisar a todos y se avisa a sus otros responsables. Los eventos pasados se conservan. Solo un administrador puede eliminar una geocerca que supervisa a otros equipos.',
    ar: 'يتوقف عن مراقبة الجميع ويُبلَّغ مديروهم الآخرون. تبقى الأحداث السابقة. لا يحذف نطاقًا يراقب فرقًا أخرى إلا مسؤول.',
  },
});
