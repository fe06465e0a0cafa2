import { defineMessages } from '@safety/core/i18n';

export const confidentialMessages = defineMessages({
  rowTitle: {
    en: 'Report confidentially instead',
    fr: 'Faire plutôt un signalement confidentiel',
    es: 'Hacer un reporte confidencial',
    ar: 'تقديم بلاغ سري بدلًا من ذلك',
  },
  rowHint: {
    en: 'For harassment, abuse or misconduct',
    fr: 'Harcèlement, abus ou faute',
    es: 'Para acoso, abuso o conducta indebida',
    ar: 'للتحرش أو الإساءة أو سوء السلوك',
  },
  introTitle: {
    en: 'This goes only to the people you choose',
    fr: 'Il n’est envoyé qu’aux personnes choisies',
    es: 'Solo se envía a las personas que elija',
    ar: 'يُرسل فقط إلى من تختارهم',
  },
  intro: {
    en: 'They see your name and your words, and can bring in another named handler, but nobody whom you untick. No one else can tell that it exists. No location is attached.',
    fr: 'Elles voient votre nom et votre texte, et peuvent y associer un autre référent, mais personne que vous décochez. Nul autre ne peut savoir qu’il existe. Votre position n’est pas jointe.',
    es: 'Verán su nombre y su texto, y podrán sumar a otra persona designada, pero a nadie que usted desmarque. Nadie más puede saber que existe. No incluye su ubicación.',
    ar: 'سيرون اسمك وكلامك، ويمكنهم إشراك مسؤول معيَّن آخر، لكن ليس من تلغي تحديده. لا يمكن لغيرهم معرفة وجوده. لا يُرفق موقعك.',
  },
  noHandler: {
    en: 'Nobody can receive a confidential report from you',
    fr: 'Personne ne peut recevoir votre signalement confidentiel',
    es: 'Nadie puede recibir un reporte confidencial suyo',
    ar: 'لا يوجد من يستلم منك بلاغًا سريًا',
  },
  noHandlerHint: {
    en: 'Your organization has named nobody else for it, and it never goes to managers instead. Use your organization’s other ways to report. If you are in danger, use SOS.',
    fr: 'Votre organisation n’a désigné personne d’autre, et il n’est jamais transmis aux responsables à la place. Utilisez ses autres voies de signalement. En cas de danger, utilisez SOS.',
    es: 'Su organización no ha designado a nadie más, y nunca se envía a los responsables en su lugar. Use sus otras vías de denuncia. Si está en peligro, use SOS.',
    ar: 'لم تعيّن منظمتك أحدًا آخر لذلك، ولا يُحال البلاغ إلى المديرين أبدًا. استخدم قنوات الإبلاغ الأخرى في منظمتك. إن كنت في خطر فاستخدم زر الاستغاثة.',
  },
  recipients: { en: 'Who receives it', fr: 'Destinataires', es: 'Quién lo recibe', ar: 'من يستلمه' },
  recipientsHint: {
    en: 'Untick anyone who is involved, or whom you do not trust.',
    fr: 'Décochez toute personne impliquée ou en qui vous n’avez pas confiance.',
    es: 'Desmarque a quien esté implicado o en quien no confíe.',
    ar: 'ألغِ تحديد كل من له صلة بالأمر أو لا تثق به.',
  },
  nobodyChosen: {
    en: 'Nobody is left to receive it, and it never goes to managers instead.',
    fr: 'Il ne reste aucun destinataire, et il n’est jamais transmis aux responsables à la place.',
    es: 'No queda nadie para recibirlo, y nunca se envía a los responsables en su lugar.',
    ar: 'لم يبقَ أحد لاستلامه، ولا يُحال إلى المديرين أبدًا.',
  },
  text: { en: 'What happened', fr: 'Que s’est-il passé ?', es: 'Qué ocurrió', ar: 'ماذا حدث' },
  textHint: {
    en: 'No draft is kept on this phone.',
    fr: 'Aucun brouillon n’est conservé sur ce téléphone.',
    es: 'No se guarda ningún borrador en este teléfono.',
    ar: 'لا تُحفظ أي مسودة على هذا الهاتف.',
  },
  draftTitle: {
    en: 'The draft of your ordinary report still shows on this phone',
    fr: 'Le brouillon de votre signalement ordinaire reste visible sur ce téléphone',
    es: 'El borrador de su reporte ordinario sigue a la vista en este teléfono',
    ar: 'ما زالت مسودة بلاغك العادي ظاهرة على هذا الهاتف',
  },
  draftHint: {
    en: 'If you move its text here, the draft and its photos are deleted when you send.',
    fr: 'Si vous déplacez son texte ici, le brouillon et ses photos seront supprimés à l’envoi.',
    es: 'Si trae su texto aquí, el borrador y sus fotos se eliminan al enviar.',
    ar: 'إذا نقلت نصها إلى هنا، تُحذف المسودة وصورها عند الإرسال.',
  },
  moveDraft: {
    en: 'Move its text here',
    fr: 'Déplacer son texte ici',
    es: 'Traer su texto aquí',
    ar: 'نقل نصها إلى هنا',
  },
  textError: {
    en: 'Write what happened, in at most {max, number} characters.',
    fr: 'Décrivez les faits en {max, number} caractères au plus.',
    es: 'Escriba qué ocurrió, en {max, number} caracteres como máximo.',
    ar: 'اكتب ما حدث بما لا يتجاوز {max, number} حرف.',
  },
  send: {
    en: 'Send confidentially',
    fr: 'Envoyer en toute confidentialité',
    es: 'Enviar de forma confidencial',
    ar: 'إرسال بسرية',
  },
  ownReports: {
    en: 'Your confidential reports',
    fr: 'Vos signalements confidentiels',
    es: 'Sus reportes confidenciales',
    ar: 'بلاغاتك السرية',
  },
  queuedHint: {
    en: 'Nobody has it yet. It stays on this phone and is sent when there is a connection.',
    fr: 'Personne ne l’a encore reçu. Il reste sur ce téléphone et partira dès qu’il y aura une connexion.',
    es: 'Aún no lo tiene nadie. Queda en este teléfono y se enviará cuando haya conexión.',
    ar: 'لم يصل إلى أحد بعد. يبقى على هذا الهاتف ويُرسل عند توفر الاتصال.',
  },
  heldHint: {
    en: 'It has no handler now, so nobody can read it. Choose who receives it.',
    fr: 'Il n’a plus de destinataire : personne ne peut le lire. Choisissez qui le reçoit.',
    es: 'Ahora nadie lo atiende ni puede leerlo. Elija quién lo recibe.',
    ar: 'لا يتولاه أحد الآن، فلا يمكن لأحد قراءته. اختر من يستلمه.',
  },
  handlers: {
    en: 'Who can read it: {names}',
    fr: 'Qui peut le lire : {names}',
    es: 'Quién puede leerlo: {names}',
    ar: 'من يمكنه قراءته: {names}',
  },
  messages: { en: 'Messages', fr: 'Messages', es: 'Mensajes', ar: 'الرسائل' },
  writeMessage: {
    en: 'Send a message',
    fr: 'Envoyer un message',
    es: 'Enviar un mensaje',
    ar: 'إرسال رسالة',
  },
  whereToFind: {
    en: 'To find it again, start a report and choose “Report confidentially instead”.',
    fr: 'Pour le retrouver, commencez un signalement et choisissez « Faire plutôt un signalement confidentiel ».',
    es: 'Para volver a verlo, empiece un reporte y elija «Hacer un reporte confidencial».',
    ar: 'للعودة إليه، ابدأ بلاغًا واختر «تقديم بلاغ سري بدلًا من ذلك».',
  },
  missing: {
    en: 'The server does not have this report',
    fr: 'Le serveur n’a pas ce signalement',
    es: 'El servidor no tiene este reporte',
    ar: 'هذا البلاغ غير موجود على الخادم',
  },
  missingHint: {
    en: 'Nobody has received it. Send it again.',
    fr: 'Personne ne l’a reçu. Envoyez-le de nouveau.',
    es: 'Nadie lo ha recibido. Envíelo de nuevo.',
    ar: 'لم يستلمه أحد. أرسله مجددًا.',
  },
});

export const reportStateNames = defineMessages({
  held: { en: 'Held', fr: 'En attente', es: 'Retenido', ar: 'معلّق' },
  delivered: {
    en: 'Sent, not read yet',
    fr: 'Envoyé, pas encore lu',
    es: 'Enviado, aún sin leer',
    ar: 'أُرسل ولم يُقرأ بعد',
  },
  read: { en: 'Read', fr: 'Lu', es: 'Leído', ar: 'تمت قراءته' },
  closed: { en: 'Closed', fr: 'Clos', es: 'Cerrado', ar: 'مغلق' },
});
