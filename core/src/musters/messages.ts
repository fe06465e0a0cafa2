import { defineMessages } from '../i18n';

export const requestKindLabels = defineMessages({
  notice: { en: 'Notice', fr: 'Avis', es: 'Aviso', ar: 'إعلان' },
  checkin: { en: 'Check-in', fr: 'Demande de nouvelles', es: 'Control de estado', ar: 'طلب اطمئنان' },
  muster: { en: 'Muster', fr: 'Rassemblement', es: 'Recuento', ar: 'نداء تجمّع' },
});

export const answerLabels = defineMessages({
  ok: { en: "I'm OK", fr: 'Je vais bien', es: 'Estoy bien', ar: 'أنا بخير' },
  help: { en: 'Need help', fr: 'Besoin d’aide', es: 'Necesito ayuda', ar: 'أحتاج مساعدة' },
  read: { en: 'Read', fr: 'Lu', es: 'Leído', ar: 'مقروء' },
});

export const boardGroupLabels = defineMessages({
  needsHelp: { en: 'Needs help', fr: 'A besoin d’aide', es: 'Necesita ayuda', ar: 'بحاجة إلى مساعدة' },
  noResponse: { en: 'No response', fr: 'Sans réponse', es: 'Sin respuesta', ar: 'لا رد' },
  safe: { en: 'Safe', fr: 'En sécurité', es: 'A salvo', ar: 'بأمان' },
});

export const boardMessages = defineMessages({
  sendCheckIn: {
    en: 'Send check-in',
    fr: 'Demander des nouvelles',
    es: 'Enviar control',
    ar: 'إرسال طلب اطمئنان',
  },
  startMuster: {
    en: 'Start muster',
    fr: 'Lancer un rassemblement',
    es: 'Iniciar recuento',
    ar: 'بدء نداء التجمّع',
  },
  closed: { en: 'Closed', fr: 'Clôturé', es: 'Cerrado', ar: 'مغلق' },
  sentBy: {
    en: 'Sent by {name}, {time}',
    fr: 'Envoyé par {name}, {time}',
    es: 'Enviado por {name}, {time}',
    ar: 'أرسله {name} في {time}',
  },
  accountedFor: { en: 'Accounted for', fr: 'En sécurité', es: 'Localizados', ar: 'تم التأكد من سلامتهم' },
  frozenAt: {
    en: 'Frozen at closing, {time}',
    fr: 'Figé à la clôture, {time}',
    es: 'Congelado al cierre, {time}',
    ar: 'ثُبّتت اللوحة عند الإغلاق، {time}',
  },
  missingCount: {
    en: '{count, plural, =0 {Everyone is safe} other {# not accounted for}}',
    fr: '{count, plural, =0 {Tout le monde est en sécurité} one {# personne manquante} other {# personnes manquantes}}',
    es: '{count, plural, =0 {Todos están a salvo} one {Falta # persona} other {Faltan # personas}}',
    ar: '{count, plural, =0 {الجميع بأمان} other {لم يُتأكد من سلامة #}}',
  },
  nobodyAsked: {
    en: 'Nobody was asked',
    fr: 'Personne n’a été sollicité',
    es: 'No se preguntó a nadie',
    ar: 'لم يُسأل أحد',
  },
  helpCount: {
    en: '{count, plural, one {# needs help} other {# need help}}',
    fr: '{count, plural, one {# a besoin d’aide} other {# ont besoin d’aide}}',
    es: '{count, plural, one {# necesita ayuda} other {# necesitan ayuda}}',
    ar: 'بحاجة إلى مساعدة: {count, number}',
  },
  assemblyPoints: {
    en: 'Assembly points',
    fr: 'Points de rassemblement',
    es: 'Puntos de encuentro',
    ar: 'نقاط التجمّع',
  },
  plusVisitors: {
    en: '{count, plural, one {Plus # visitor} other {Plus # visitors}}',
    fr: '{count, plural, one {Plus # visiteur} other {Plus # visiteurs}}',
    es: '{count, plural, one {Más # visitante} other {Más # visitantes}}',
    ar: 'إضافةً إلى الزوار: {count, number}',
  },
  remind: {
    en: 'Remind those who have not answered',
    fr: 'Relancer ceux qui n’ont pas répondu',
    es: 'Recordar a quienes no han respondido',
    ar: 'تذكير من لم يردّوا',
  },
  remindedAt: {
    en: 'Last reminder: {time}',
    fr: 'Dernière relance : {time}',
    es: 'Último recordatorio: {time}',
    ar: 'آخر تذكير: {time}',
  },
  markSafe: { en: 'Mark safe', fr: 'Déclarer en sécurité', es: 'Marcar a salvo', ar: 'تأكيد السلامة' },
  markedBy: {
    en: '{answer, select, ok {Marked safe by {name}} other {Help requested by {name}}}',
    fr: '{answer, select, ok {Déclaré en sécurité par {name}} other {Aide demandée par {name}}}',
    es: '{answer, select, ok {Marcado a salvo por {name}} other {Ayuda solicitada por {name}}}',
    ar: '{answer, select, ok {أكّد السلامة {name}} other {طلب المساعدة {name}}}',
  },
  undoMark: {
    en: 'Undo “Mark safe”',
    fr: 'Annuler « Déclarer en sécurité »',
    es: 'Deshacer «Marcar a salvo»',
    ar: 'التراجع عن «تأكيد السلامة»',
  },
  undoMarkConsequence: {
    en: '{answer, select, ok {{name} stays safe, by their own answer.} help {The call for help from {name} opens again, and responders are alerted.} other {{name} is no longer counted as safe.}}',
    fr: '{answer, select, ok {{name} reste en sécurité, selon sa propre réponse.} help {L’appel à l’aide de {name} est rouvert et les intervenants sont alertés.} other {{name} ne compte plus parmi les personnes en sécurité.}}',
    es: '{answer, select, ok {{name} sigue a salvo, según su propia respuesta.} help {La petición de ayuda de {name} se reabre y se avisa al equipo de respuesta.} other {{name} deja de contar como a salvo.}}',
    ar: '{answer, select, ok {يبقى {name} بخير وفق ردّه.} help {يُعاد فتح طلب المساعدة من {name} ويُنبَّه المستجيبون.} other {لن يُحسب {name} ضمن من هم بخير.}}',
  },
  markUndone: {
    en: 'Undone',
    fr: 'Annulé',
    es: 'Deshecho',
    ar: 'تم التراجع',
  },
  reason: { en: 'Reason', fr: 'Motif', es: 'Motivo', ar: 'السبب' },
  reasonRequired: {
    en: '{name} asked for help. Say how you know that they are safe.',
    fr: '{name} a demandé de l’aide. Indiquez comment vous savez que tout va bien.',
    es: '{name} pidió ayuda. Indique cómo sabe que está a salvo.',
    ar: 'ورد طلب مساعدة من {name}. اذكر كيف تأكدت من السلامة.',
  },
  helpUnacknowledged: {
    en: 'No responder has answered yet',
    fr: 'Aucun intervenant n’a encore répondu',
    es: 'Nadie ha respondido todavía',
    ar: 'لم يستجب أحد بعد',
  },
  helpAcknowledged: {
    en: '{name} is responding',
    fr: '{name} intervient',
    es: '{name} está respondiendo',
    ar: 'يتولى الاستجابة {name}',
  },
  helpClosed: {
    en: 'Emergency closed',
    fr: 'Urgence clôturée',
    es: 'Emergencia cerrada',
    ar: 'أُغلقت حالة الطوارئ',
  },
  late: {
    en: 'Late, after closing',
    fr: 'En retard, après la clôture',
    es: 'Tarde, tras el cierre',
    ar: 'متأخر، بعد الإغلاق',
  },
  visitors: { en: 'Visitors', fr: 'Visiteurs', es: 'Visitantes', ar: 'الزوار' },
  visitor: { en: 'Visitor', fr: 'Visiteur', es: 'Visitante', ar: 'زائر' },
  addVisitor: { en: 'Add visitor', fr: 'Ajouter un visiteur', es: 'Añadir visitante', ar: 'إضافة زائر' },
  removeVisitor: { en: 'Remove {name}', fr: 'Retirer {name}', es: 'Quitar a {name}', ar: 'إزالة {name}' },
  search: { en: 'Search by name', fr: 'Rechercher par nom', es: 'Buscar por nombre', ar: 'البحث بالاسم' },
  noMatches: {
    en: 'Nobody matches this search.',
    fr: 'Personne ne correspond à cette recherche.',
    es: 'Nadie coincide con esta búsqueda.',
    ar: 'لا أحد يطابق هذا البحث.',
  },
  close: {
    en: '{kind, select, notice {Withdraw notice} muster {Close muster} other {Close check-in}}',
    fr: '{kind, select, notice {Retirer l’avis} muster {Clôturer le rassemblement} other {Clôturer la demande}}',
    es: '{kind, select, notice {Retirar aviso} muster {Cerrar recuento} other {Cerrar control}}',
    ar: '{kind, select, notice {سحب الإعلان} muster {إغلاق نداء التجمّع} other {إغلاق طلب الاطمئنان}}',
  },
  closeWithMissing: {
    en: '{count, plural, one {Close with # person not accounted for?} other {Close with # people not accounted for?}}',
    fr: '{count, plural, one {Clôturer avec # personne manquante ?} other {Clôturer avec # personnes manquantes ?}}',
    es: '{count, plural, one {¿Cerrar con # persona sin localizar?} other {¿Cerrar con # personas sin localizar?}}',
    ar: 'هل تريد الإغلاق وعدد من لم يُتأكد من سلامتهم {count, number}؟',
  },
  closeConsequence: {
    en: 'Closing freezes the board. Later answers are listed as late, and calls for help stay open.',
    fr: 'La clôture fige le tableau. Les réponses ultérieures sont notées en retard et les appels à l’aide restent ouverts.',
    es: 'Al cerrar, el tablero se congela. Las respuestas posteriores figuran como tardías y las peticiones de ayuda siguen abiertas.',
    ar: 'الإغلاق يثبّت اللوحة. تُدرج الردود اللاحقة كمتأخرة، وتبقى طلبات المساعدة مفتوحة.',
  },
  otherPeople: {
    en: '{count, plural, one {# other} other {# others}}',
    fr: '{count, plural, one {# autre} other {# autres}}',
    es: '{count, number} más',
    ar: '{count, number} آخرون',
  },
});

/** What a manager reads while sending and running a request. */
export const requestMessages = defineMessages({
  defaultMessage: {
    en: '{kind, select, muster {Go to an assembly point now and check in.} other {Please confirm that you are OK.}}',
    fr: '{kind, select, muster {Rejoignez un point de rassemblement et signalez-vous.} other {Merci de confirmer que vous allez bien.}}',
    es: '{kind, select, muster {Vaya ahora a un punto de encuentro y regístrese.} other {Confirme que está bien.}}',
    ar: '{kind, select, muster {توجّه الآن إلى نقطة تجمّع وسجّل حضورك.} other {يرجى تأكيد أنك بخير.}}',
  },
  assemblyPointCount: {
    en: 'Choose 1 to {max} assembly points.',
    fr: 'Choisissez de 1 à {max} points de rassemblement.',
    es: 'Elija de 1 a {max} puntos de encuentro.',
    ar: 'اختر من 1 إلى {max} من نقاط التجمّع.',
  },
  isDrill: { en: 'This is a drill', fr: 'Ceci est un exercice', es: 'Esto es un simulacro', ar: 'هذا تمرين' },
  isDrillHint: {
    en: 'Everyone sees it marked as a drill.',
    fr: 'Tout le monde verra qu’il s’agit d’un exercice.',
    es: 'Todos verán que es un simulacro.',
    ar: 'سيظهر للجميع على أنه تمرين.',
  },
  partialBoard: {
    en: 'Only the people in your own teams are shown.',
    fr: 'Seules les personnes de vos équipes sont affichées.',
    es: 'Solo se muestran las personas de sus equipos.',
    ar: 'يظهر أعضاء فرقك فقط.',
  },
  elsewhere: { en: 'Somewhere else', fr: 'Ailleurs', es: 'En otro lugar', ar: 'في مكان آخر' },
  visitorHint: {
    en: 'Visitors are counted apart from the headcount.',
    fr: 'Les visiteurs sont comptés à part.',
    es: 'Los visitantes se cuentan aparte.',
    ar: 'يُحسب الزوار بمعزل عن عدد الفريق.',
  },
});
