import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  replyInstructions: {
    en: 'Reply OK {code} if you are safe, or HELP {code}.',
    fr: 'Répondez OK {code} si tout va bien, ou HELP {code}.',
    es: 'Responda OK {code} si está a salvo, o HELP {code}.',
    ar: 'أرسل OK {code} إن كنت بخير، أو HELP {code}.',
  },
  readInstructions: {
    en: 'Reply OK {code} when you have read this.',
    fr: 'Répondez OK {code} après lecture.',
    es: 'Responda OK {code} cuando lo haya leído.',
    ar: 'أرسل OK {code} بعد قراءته.',
  },
  markedRead: {
    en: 'The notice is marked as read.',
    fr: 'L’avis est marqué comme lu.',
    es: 'El aviso consta como leído.',
    ar: 'سُجّل الإعلان كمقروء.',
  },
  appInstructions: {
    en: 'Answer in the app, or call your manager.',
    fr: 'Répondez dans l’application ou appelez votre responsable.',
    es: 'Responda en la aplicación o llame a su responsable.',
    ar: 'أجب في التطبيق أو اتصل بمديرك.',
  },
  codeNeeded: {
    en: 'Not counted for the request from {name}: that needs its code.',
    fr: 'Non compté pour la demande de {name} : il faut son code.',
    es: 'No cuenta para la solicitud de {name}: hace falta su código.',
    ar: 'لم يُحتسب لطلب {name}: يلزم رمزه.',
  },
  unknownCode: {
    en: 'Not counted: no request of yours has that code.',
    fr: 'Non compté : aucune de vos demandes ne porte ce code.',
    es: 'No cuenta: ninguna solicitud suya tiene ese código.',
    ar: 'لم يُحتسب: لا يوجد طلب لك بهذا الرمز.',
  },
  countedSafe: {
    en: 'You are counted as safe.',
    fr: 'Votre réponse est comptée : en sécurité.',
    es: 'Consta como a salvo.',
    ar: 'تم احتسابك بخير.',
  },
  receivedLate: {
    en: 'That request has closed. Your answer is listed as late.',
    fr: 'Cette demande est close. Votre réponse est notée comme tardive.',
    es: 'Esa solicitud ya se cerró. Su respuesta consta como tardía.',
    ar: 'أُغلق هذا الطلب. سُجّلت إجابتك متأخرة.',
  },
  helpRequested: {
    en: 'Your call for help is received, and people are being alerted.',
    fr: 'Votre demande de secours est arrivée, et des personnes sont alertées.',
    es: 'Recibimos su llamada de auxilio y se avisa al equipo.',
    ar: 'وصل طلبك للمساعدة، ويجري تنبيه المعنيين.',
  },
  nobodyAlerted: {
    en: 'Your call for help is received, but nobody could be alerted. Call for help another way.',
    fr: 'Votre demande de secours est arrivée, mais personne n’a pu être alerté. Appelez les secours autrement.',
    es: 'Recibimos su llamada de auxilio, pero no se pudo avisar a nadie. Pida ayuda de otra forma.',
    ar: 'وصل طلبك للمساعدة، لكن تعذّر تنبيه أي شخص. اطلب المساعدة بطريقة أخرى.',
  },
  helpCallStaysOpen: {
    en: 'Responders see that you say OK. Your call for help stays open until they confirm it.',
    fr: 'Les intervenants voient votre OK. Votre demande de secours reste ouverte jusqu’à leur confirmation.',
    es: 'El equipo ve su OK. Su llamada de auxilio sigue abierta hasta que lo confirmen.',
    ar: 'يرى المستجيبون أنك تقول إنك بخير. يبقى طلب المساعدة مفتوحًا حتى يتأكدوا.',
  },
});
