import { defineMessages } from '../i18n';

export const musterRefusals = defineMessages({
  notAsked: {
    en: 'This request was not sent to you.',
    fr: 'Cette demande ne vous a pas été envoyée.',
    es: 'Esta solicitud no se le envió a usted.',
    ar: 'لم يُرسل هذا الطلب إليك.',
  },
  teamNotManaged: {
    en: 'You do not manage this team.',
    fr: 'Vous ne gérez pas cette équipe.',
    es: 'Usted no gestiona este equipo.',
    ar: 'أنت لا تدير هذا الفريق.',
  },
  pastExpiry: {
    en: 'The end time must be in the future.',
    fr: 'L’heure de fin doit être dans le futur.',
    es: 'La hora de fin debe ser futura.',
    ar: 'يجب أن يكون وقت الانتهاء في المستقبل.',
  },
  wrongAnswer: {
    en: 'A notice can only be read, and only by its recipient. A check-in or muster needs “ok” or “help”.',
    fr: 'Un avis ne peut être que lu, par son destinataire. Les autres demandes attendent « ok » ou « help ».',
    es: 'Un aviso solo puede leerlo su destinatario. Las demás solicitudes necesitan «ok» o «help».',
    ar: 'الإعلان يقرؤه متلقّيه فقط. أما الطلبات الأخرى فتحتاج إلى «ok» أو «help».',
  },
  closedBeforeAdding: {
    en: 'This check-in is closed, so nobody was added. Send a new one.',
    fr: 'Cette demande est clôturée : personne n’a été ajouté. Envoyez-en une nouvelle.',
    es: 'Este control está cerrado, así que no se añadió a nadie. Envíe uno nuevo.',
    ar: 'طلب الاطمئنان هذا مغلق، فلم يُضف أحد. أرسل طلبًا جديدًا.',
  },
  othersTemplate: {
    en: 'Only its author or an admin can change this template.',
    fr: 'Seul son auteur ou un administrateur peut modifier ce modèle.',
    es: 'Solo su autor o un administrador puede cambiar esta plantilla.',
    ar: 'لا يغيّر هذا القالب إلا كاتبه أو مسؤول النظام.',
  },
  tooManyTemplates: {
    en: 'There are too many templates. Delete one first.',
    fr: 'Il y a trop de modèles. Supprimez-en un d’abord.',
    es: 'Hay demasiadas plantillas. Elimine una primero.',
    ar: 'عدد القوالب كبير جدًا. احذف أحدها أولًا.',
  },
  notOnRoster: {
    en: 'You can answer only for people on the roster of a team that you manage.',
    fr: 'Vous ne pouvez répondre que pour les personnes sollicitées dans vos équipes.',
    es: 'Solo puede responder por las personas convocadas de sus equipos.',
    ar: 'لا يمكنك الرد إلا عمّن شملهم الطلب من فرقك.',
  },
  reasonRequired: {
    en: 'This person asked for help. Give a reason to mark them safe.',
    fr: 'Cette personne a demandé de l’aide. Indiquez un motif pour la déclarer en sécurité.',
    es: 'Esta persona pidió ayuda. Indique un motivo para marcarla a salvo.',
    ar: 'طلب هذا الشخص المساعدة. اذكر سببًا لتسجيله بخير.',
  },
  tooManyAnswers: {
    en: 'This person has answered this request too many times.',
    fr: 'Cette personne a répondu trop de fois à cette demande.',
    es: 'Esta persona ha respondido demasiadas veces a esta solicitud.',
    ar: 'ردّ هذا الشخص على هذا الطلب مرات كثيرة جدًا.',
  },
  unknownPoint: {
    en: 'One of these assembly points does not exist.',
    fr: 'L’un de ces points de rassemblement n’existe pas.',
    es: 'Uno de estos puntos de encuentro no existe.',
    ar: 'إحدى نقاط التجمّع هذه غير موجودة.',
  },
  unlistedPoint: {
    en: 'This request does not use that assembly point.',
    fr: 'Cette demande n’utilise pas ce point de rassemblement.',
    es: 'Esta solicitud no usa ese punto de encuentro.',
    ar: 'هذا الطلب لا يستخدم نقطة التجمّع تلك.',
  },
  closedBeforeReminder: {
    en: 'This request is closed, so nobody was reminded.',
    fr: 'Cette demande est clôturée : aucun rappel n’a été envoyé.',
    es: 'Esta solicitud está cerrada, así que no se envió ningún recordatorio.',
    ar: 'هذا الطلب مغلق، فلم يُرسل أي تذكير.',
  },
  boardFrozen: {
    en: 'This request is closed, so its board cannot change.',
    fr: 'Cette demande est clôturée : son tableau ne peut plus changer.',
    es: 'Esta solicitud está cerrada, así que su tablero no puede cambiar.',
    ar: 'هذا الطلب مغلق، فلا يمكن تغيير لوحته.',
  },
});
