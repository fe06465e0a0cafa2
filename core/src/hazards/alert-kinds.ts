import { defineAlertKind, sendByPush } from '../alert-definition';
import { defineMessages } from '../i18n';
import { incidentDetailsSchema } from '../incidents/alert-kinds';

const messages = defineMessages({
  lockScreen: {
    en: 'A warning near you or your team has ended.',
    fr: 'Un avertissement près de vous ou de votre équipe a pris fin.',
    es: 'Ha finalizado un aviso cerca de usted o de su equipo.',
    ar: 'انتهى تحذير بالقرب منك أو من فريقك.',
  },
  title: {
    en: 'Warning ended: {subject}',
    fr: 'Avertissement levé : {subject}',
    es: 'Aviso finalizado: {subject}',
    ar: 'انتهى التحذير: {subject}',
  },
  text: {
    en: 'Its source no longer has it in force. Dangers may remain.',
    fr: 'Sa source ne le maintient plus. Des dangers peuvent subsister.',
    es: 'Su fuente ya no lo mantiene en vigor. Pueden persistir peligros.',
    ar: 'لم يعد ساريًا لدى مصدره. قد تبقى بعض المخاطر.',
  },
});

export const hazardAlertKinds = {
  hazard_ended: defineAlertKind({
    details: incidentDetailsSchema,
    urgency: 'normal',
    target: 'incident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    formatTitle: (details, t) => t(messages.title, details),
    formatText: (_details, t) => t(messages.text),
  }),
};
