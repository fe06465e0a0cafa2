import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  passedOn: {
    en: 'Your text is received, and someone is being alerted to read it. Text SOS in an emergency.',
    fr: 'Votre SMS est arrivé, et une personne est alertée pour le lire. En cas de danger, envoyez SOS.',
    es: 'Recibimos su SMS y se avisa a alguien para que lo lea. En una emergencia, escriba SOS.',
    ar: 'وصلت رسالتك، ويجري تنبيه شخص لقراءتها. أرسل SOS في حالة الطوارئ.',
  },
  nobodyAlerted: {
    en: 'Your text is received, but nobody could be alerted to read it. Get help another way.',
    fr: 'Votre SMS est arrivé, mais personne n’a pu être alerté pour le lire. Demandez de l’aide autrement.',
    es: 'Recibimos su SMS, pero no se pudo avisar a nadie. Pida ayuda de otra forma.',
    ar: 'وصلت رسالتك، لكن تعذّر تنبيه أي شخص لقراءتها. اطلب المساعدة بطريقة أخرى.',
  },
  addedToAlarm: {
    en: 'Your text is added to your open alarm, for responders to read.',
    fr: 'Votre SMS est ajouté à votre alarme en cours, pour les intervenants.',
    es: 'Su SMS se ha añadido a su alarma abierta, para que lo lea el equipo.',
    ar: 'أُضيفت رسالتك إلى إنذارك المفتوح ليقرأها المستجيبون.',
  },
  addedAsNote: {
    en: 'Your text is added as a note on the emergency of {name}. Text SOS if you need help yourself.',
    fr: 'Votre SMS est ajouté en note à l’urgence de {name}. Envoyez SOS si vous avez besoin de secours.',
    es: 'Su SMS es ahora una nota en la emergencia de {name}. Escriba SOS si usted necesita ayuda.',
    ar: 'أُضيفت رسالتك ملاحظةً إلى حالة الطوارئ الخاصة بـ{name}. أرسل SOS إن احتجت أنت إلى مساعدة.',
  },
  refused: {
    en: 'Not done. {reason}',
    fr: 'Non effectué. {reason}',
    es: 'No se hizo. {reason}',
    ar: 'لم يُنفَّذ. {reason}',
  },
  pinNeeded: {
    en: 'Not counted. Send it again, followed by your PIN.',
    fr: 'Non compté. Renvoyez-le, suivi de votre PIN.',
    es: 'No cuenta. Mándelo de nuevo, seguido de su PIN.',
    ar: 'لم يُحتسب. أرسله مجددًا متبوعًا برمز PIN.',
  },
  sharedNumber: {
    en: 'Not done. Several people have this number, so it cannot run a timer, and an answer needs its code.',
    fr: 'Non effectué. Plusieurs personnes ont ce numéro : il ne peut pas gérer de minuteur, et une réponse exige son code.',
    es: 'No se hizo. Varias personas tienen este número: no puede usar un temporizador, y una respuesta necesita su código.',
    ar: 'لم يُنفَّذ. هذا الرقم لعدة أشخاص، فلا يمكنه تشغيل مؤقت، وتحتاج الإجابة إلى رمزها.',
  },
  deactivated: {
    en: 'Not done. Your account is deactivated.',
    fr: 'Non effectué. Votre compte est désactivé.',
    es: 'No se hizo. Su cuenta está desactivada.',
    ar: 'لم يُنفَّذ. حسابك معطّل.',
  },
  inexactCommand: {
    en: 'Not counted. OK, END and ACK count only with no other words.',
    fr: 'Non compté. OK, END et ACK ne comptent que sans autre mot.',
    es: 'No cuenta. OK, END y ACK solo cuentan sin otras palabras.',
    ar: 'لم يُحتسب. لا تُحتسب OK وEND وACK إلا دون كلمات أخرى.',
  },
  acknowledgeInstructions: {
    en: 'Reply ACK {code} to take it.',
    fr: 'Répondez ACK {code} pour la prendre en charge.',
    es: 'Responda ACK {code} para asumirla.',
    ar: 'أرسل ACK {code} لتتولاها.',
  },
  unknownAcknowledgementCode: {
    en: 'Not acknowledged: no open emergency of yours has that code.',
    fr: 'Non pris en charge : aucune de vos urgences en cours ne porte ce code.',
    es: 'No asumida: ninguna emergencia abierta suya tiene ese código.',
    ar: 'لم يتم التولي: لا توجد حالة طوارئ مفتوحة لك بهذا الرمز.',
  },
  quotedText: {
    en: 'Text ({age}): {text}',
    fr: 'SMS ({age}) : {text}',
    es: 'SMS ({age}): {text}',
    ar: 'رسالة ({age}): {text}',
  },
  delayed: {
    en: 'Delayed reply, written {age}: {text}',
    fr: 'Réponse retardée, écrite {age} : {text}',
    es: 'Respuesta con retraso, escrita {age}: {text}',
    ar: 'رد متأخر، كُتب {age}: {text}',
  },
  noGateway: {
    en: 'Your organization has no SMS gateway.',
    fr: 'Votre organisation n’a pas de passerelle SMS.',
    es: 'Su organización no tiene pasarela de SMS.',
    ar: 'ليس لدى مؤسستك بوابة رسائل نصية.',
  },
  noNumber: {
    en: 'There is no number that can receive this text.',
    fr: 'Aucun numéro ne peut recevoir ce SMS.',
    es: 'No hay un número que pueda recibir este SMS.',
    ar: 'لا يوجد رقم يمكنه استلام هذه الرسالة.',
  },
  underDuress: {
    en: 'Do not contact this person. They may be under duress.',
    fr: 'Ne contactez pas cette personne. Elle est peut-être sous la contrainte.',
    es: 'No contacte con esta persona. Puede estar bajo coacción.',
    ar: 'لا تتواصل مع هذا الشخص. قد يكون تحت الإكراه.',
  },
  tooManyTexts: {
    en: 'This number has had too many texts in the last hour. Call it instead.',
    fr: 'Ce numéro a reçu trop de SMS depuis une heure. Appelez-le.',
    es: 'Este número ha recibido demasiados SMS en la última hora. Llámelo.',
    ar: 'تلقى هذا الرقم رسائل كثيرة في الساعة الأخيرة. اتصل به بدلًا من ذلك.',
  },
});
