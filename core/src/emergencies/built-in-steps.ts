import type { EmergencyKind } from './causes';
import { defineMessages, type Message, type Translate } from '../i18n';

const STEPS = defineMessages({
  callPerson: {
    en: 'Call them, and try their other numbers.',
    fr: 'Appelez la personne, puis essayez ses autres numéros.',
    es: 'Llame a la persona y pruebe sus otros números.',
    ar: 'اتصل بالشخص وجرّب أرقامه الأخرى.',
  },
  callAndListen: {
    en: 'Call them. Listen first, and ask yes-or-no questions.',
    fr: 'Appelez la personne. Écoutez d’abord, puis posez des questions fermées.',
    es: 'Llame a la persona. Escuche primero y haga preguntas de sí o no.',
    ar: 'اتصل بالشخص. استمع أولًا واطرح أسئلة جوابها نعم أو لا.',
  },
  callTravellers: {
    en: 'Call the driver, then each traveller.',
    fr: 'Appelez le chauffeur, puis chaque passager.',
    es: 'Llame al conductor y luego a cada viajero.',
    ar: 'اتصل بالسائق ثم بكل مسافر.',
  },
  callWaypoints: {
    en: 'Call the last place they passed, and the next.',
    fr: 'Appelez le dernier point de passage et le suivant.',
    es: 'Llame al último punto por el que pasaron y al siguiente.',
    ar: 'اتصل بآخر نقطة مرّوا بها وبالنقطة التالية.',
  },
  checkPosition: {
    en: 'Check their position, and how old it is.',
    fr: 'Vérifiez la position et l’heure de son relevé.',
    es: 'Compruebe su posición y de cuándo es.',
    ar: 'تحقق من الموقع ومن وقت تحديده.',
  },
  askColleagues: {
    en: 'Ask their manager and colleagues what they know.',
    fr: 'Demandez à son responsable et à ses collègues ce qu’ils savent.',
    es: 'Pregunte a su responsable y a sus colegas qué saben.',
    ar: 'اسأل المدير والزملاء عمّا يعرفونه.',
  },
  sendHelp: {
    en: 'If they need help or do not answer, send the nearest help that can go safely.',
    fr: 'Sans réponse ou en cas de besoin, envoyez l’aide la plus proche qui peut partir sans danger.',
    es: 'Si necesita ayuda o no responde, envíe la ayuda más cercana que pueda ir sin peligro.',
    ar: 'إن احتاج إلى مساعدة أو لم يُجب فأرسل أقرب مساعدة يمكنها الوصول بأمان.',
  },
  tellLead: {
    en: 'Tell your security lead, and add a note of what you know.',
    fr: 'Prévenez votre responsable sécurité et notez ce que vous savez.',
    es: 'Avise a su responsable de seguridad y anote lo que sepa.',
    ar: 'أبلغ مسؤول الأمن ودوّن ما تعرفه في ملاحظة.',
  },
  keepSilent: {
    en: 'Do not call, text or radio them, or anyone who is with them.',
    fr: 'Ne contactez ni la personne ni ceux qui l’accompagnent : pas d’appel, de SMS ni de radio.',
    es: 'No contacte con la persona ni con quien la acompañe por llamada, mensaje o radio.',
    ar: 'لا تتصل بالشخص أو بمن معه هاتفيًا أو برسالة أو باللاسلكي.',
  },
  warnColleagues: {
    en: 'Warn their manager not to contact them.',
    fr: 'Dites à son responsable de ne pas la contacter.',
    es: 'Advierta a su responsable de que no contacte con la persona.',
    ar: 'حذّر مديره من التواصل معه.',
  },
  decideTogether: {
    en: 'Agree with your security lead before you tell the police or family, or send anyone.',
    fr: 'Décidez avec votre responsable sécurité avant de prévenir la police ou la famille, ou d’envoyer quelqu’un.',
    es: 'Decida con su responsable de seguridad antes de avisar a la policía o a la familia, o de enviar a alguien.',
    ar: 'اتفق مع مسؤول الأمن قبل إبلاغ الشرطة أو الأسرة أو إرسال أي أحد.',
  },
  doubtHolder: {
    en: 'Someone else may have the phone. If you call, do not mention the alarm.',
    fr: 'Quelqu’un d’autre a peut-être le téléphone. Si vous appelez, ne parlez pas de l’alerte.',
    es: 'Puede que otra persona tenga el teléfono. Si llama, no mencione la alarma.',
    ar: 'قد يكون الهاتف مع شخص آخر. إن اتصلت فلا تذكر الإنذار.',
  },
});

const { checkPosition, askColleagues, sendHelp, tellLead } = STEPS;

/** They apply until an admin writes others. */
export const BUILT_IN_STEPS: Record<EmergencyKind, Message[]> = {
  duress: [STEPS.keepSilent, checkPosition, tellLead, STEPS.warnColleagues, STEPS.decideTogether],
  wrong_pins: [checkPosition, askColleagues, STEPS.doubtHolder, tellLead],
  sos: [STEPS.callAndListen, checkPosition, sendHelp, askColleagues, tellLead],
  staff: [STEPS.callPerson, checkPosition, askColleagues, sendHelp, tellLead],
  help: [STEPS.callAndListen, checkPosition, sendHelp, tellLead],
  journey: [STEPS.callTravellers, checkPosition, STEPS.callWaypoints, sendHelp, tellLead],
  timer: [STEPS.callPerson, checkPosition, askColleagues, sendHelp, tellLead],
};

const MESSAGES_BY_TEXT = new Map(Object.values(STEPS).map((message) => [message.en, message]));

/** A step is stored in English or as an admin wrote it, so one that they have reworded has no translation. */
export function translateStep(text: string, t: Translate): string {
  const message = MESSAGES_BY_TEXT.get(text);
  return message ? t(message) : text;
}
