import { defineMessages } from '../i18n';

export const journeyAlertMessages = defineMessages({
  reminder: {
    en: 'Your next waypoint is due soon.',
    fr: 'Votre prochaine étape arrive à échéance.',
    es: 'Su próxima parada vence pronto.',
    ar: 'اقترب موعد محطتك التالية.',
  },
  due: {
    en: 'Your waypoint is due. Check in or report a delay now.',
    fr: 'Votre étape est échue. Pointez ou signalez un retard.',
    es: 'Su parada ha vencido. Confirme o avise de un retraso.',
    ar: 'حان موعد محطتك. أكّد وصولك أو أبلغ عن تأخير الآن.',
  },
  instructions: {
    en: 'Text ARRIVED at each waypoint, DELAY 30 if late, END to finish. Add a PIN if any of you has one.',
    fr: 'Envoyez ARRIVE à chaque étape, RETARD 30 si besoin, END pour terminer. Ajoutez un PIN si l’un de vous en a un.',
    es: 'Escriba LLEGADA en cada parada, RETRASO 30 si se demora, END al terminar. Añada un PIN si alguno lo tiene.',
    ar: 'أرسل ARRIVED عند كل محطة، وDELAY 30 عند التأخر، وEND للإنهاء. أضف رمز PIN إن كان لدى أحدكم رمز.',
  },
  approvalLockScreen: {
    en: 'A journey needs your approval.',
    fr: 'Un trajet attend votre approbation.',
    es: 'Un viaje espera su aprobación.',
    ar: 'رحلة تنتظر موافقتك.',
  },
  approvalTitle: {
    en: 'Approve journey: {subject}',
    fr: 'Trajet à approuver : {subject}',
    es: 'Viaje por aprobar: {subject}',
    ar: 'رحلة تنتظر الموافقة: {subject}',
  },
  unapprovedLockScreen: {
    en: 'A journey left without approval.',
    fr: 'Un trajet a commencé sans approbation.',
    es: 'Un viaje salió sin aprobación.',
    ar: 'انطلقت رحلة دون موافقة.',
  },
  unapprovedTitle: {
    en: 'Left without approval: {subject}',
    fr: 'Parti sans approbation : {subject}',
    es: 'Salió sin aprobación: {subject}',
    ar: 'انطلقت دون موافقة: {subject}',
  },
  approvedLockScreen: {
    en: 'Your journey was approved.',
    fr: 'Votre trajet a été approuvé.',
    es: 'Su viaje fue aprobado.',
    ar: 'تمت الموافقة على رحلتك.',
  },
  approvedTitle: {
    en: '{personName} approved your journey: {subject}',
    fr: '{personName} a approuvé votre trajet : {subject}',
    es: '{personName} aprobó su viaje: {subject}',
    ar: 'وافق {personName} على رحلتك: {subject}',
  },
  startedLockScreen: {
    en: 'A journey that you are on has started.',
    fr: 'Un trajet dont vous faites partie a commencé.',
    es: 'Ha comenzado un viaje en el que usted va.',
    ar: 'بدأت رحلة أنت من مسافريها.',
  },
  startedTitle: {
    en: '{personName} started your journey: {subject}',
    fr: '{personName} a lancé votre trajet : {subject}',
    es: '{personName} inició su viaje: {subject}',
    ar: 'بدأ {personName} رحلتك: {subject}',
  },
  startedText: {
    en: 'Your position is part of its trail until it ends.',
    fr: 'Votre position fait partie de son tracé jusqu’à la fin.',
    es: 'Su posición forma parte del recorrido hasta que termine.',
    ar: 'موقعك جزء من مسارها حتى تنتهي.',
  },
  ended: {
    en: 'Your journey has ended. Nobody is watching it now.',
    fr: 'Votre trajet est terminé. Plus personne ne le surveille.',
    es: 'Su viaje ha terminado. Ya nadie lo vigila.',
    ar: 'انتهت رحلتك. لا أحد يراقبها الآن.',
  },
  endedTitle: {
    en: '{personName} ended your journey: {subject}',
    fr: '{personName} a terminé votre trajet : {subject}',
    es: '{personName} finalizó su viaje: {subject}',
    ar: 'أنهى {personName} رحلتك: {subject}',
  },
  endedText: {
    en: 'Nobody is watching it now.',
    fr: 'Plus personne ne le surveille.',
    es: 'Ya nadie lo vigila.',
    ar: 'لا أحد يراقبها الآن.',
  },
});
