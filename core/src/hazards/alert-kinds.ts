import { z } from 'zod';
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
  otherWarning: {
    en: 'Not an all-clear: its source has also issued another warning, of severity {otherSeverity}.',
    fr: 'Ce n’est pas une fin d’alerte : sa source a aussi émis un autre avertissement, de gravité {otherSeverity}.',
    es: 'No es el fin de la alerta: su fuente también ha emitido otro aviso, de gravedad {otherSeverity}.',
    ar: 'هذا لا يعني زوال الخطر: أصدر مصدره تحذيرًا آخر أيضًا، بدرجة خطورة {otherSeverity}.',
  },
});

export const hazardAlertKinds = {
  hazard_ended: defineAlertKind({
    details: incidentDetailsSchema.extend({
      /** The highest severity among the source's other current warnings that the recipient was alerted about. */
      otherSeverity: z.number().optional(),
    }),
    urgency: 'normal',
    target: 'incident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    formatTitle: (details, t) => t(messages.title, details),
    formatText: ({ otherSeverity }, t) =>
      otherSeverity === undefined ? t(messages.text) : t(messages.otherWarning, { otherSeverity }),
  }),
};
