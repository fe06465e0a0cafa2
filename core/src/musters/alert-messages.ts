import { defineMessages } from '../i18n';

export const musterAlertMessages = defineMessages({
  lockScreen: {
    en: 'Your team asks whether you are OK. Please answer.',
    fr: 'Votre équipe demande si vous allez bien. Merci de répondre.',
    es: 'Su equipo pregunta si está bien. Responda, por favor.',
    ar: 'يسأل فريقك إن كنت بخير. يُرجى الرد.',
  },
  title: {
    en: '{requestKind, select, muster {Muster: report now} other {Check-in: are you OK?}}',
    fr: '{requestKind, select, muster {Rassemblement : signalez-vous} other {Pointage : tout va bien ?}}',
    es: '{requestKind, select, muster {Recuento: responda ahora} other {Confirmación: ¿está bien?}}',
    ar: '{requestKind, select, muster {تجمّع: أبلغ عن حالتك الآن} other {تأكيد سلامة: هل أنت بخير؟}}',
  },
  closedTitle: {
    en: '{requestKind, select, muster {Muster ended} other {Check-in ended}}',
    fr: '{requestKind, select, muster {Rassemblement terminé} other {Pointage terminé}}',
    es: '{requestKind, select, muster {Recuento finalizado} other {Confirmación finalizada}}',
    ar: '{requestKind, select, muster {انتهى التجمّع} other {انتهى تأكيد السلامة}}',
  },
  closedText: {
    en: 'The message was: “{subject}”',
    fr: 'Le message était : « {subject} »',
    es: 'El mensaje era: «{subject}»',
    ar: 'كانت الرسالة: «{subject}»',
  },
});
