import { defineMessages } from '../i18n';

export const musterAlertMessages = defineMessages({
  lockScreen: {
    en: 'Your team asks whether you are OK. Please answer.',
    fr: 'Votre équipe demande si vous allez bien. Merci de répondre.',
    es: 'Su equipo pregunta si está bien. Responda, por favor.',
    ar: 'يسأل فريقك إن كنت بخير. يُرجى الرد.',
  },
  noticeLockScreen: {
    en: 'You have a notice to read.',
    fr: 'Vous avez un avis à lire.',
    es: 'Tiene un aviso por leer.',
    ar: 'لديك إعلان للقراءة.',
  },
  urgentNoticeLockScreen: {
    en: 'Urgent notice. Please read it now.',
    fr: 'Avis urgent. Merci de le lire maintenant.',
    es: 'Aviso urgente. Léalo ahora.',
    ar: 'إعلان عاجل. يُرجى قراءته الآن.',
  },
  urgentNoticeTitle: { en: 'Urgent notice', fr: 'Avis urgent', es: 'Aviso urgente', ar: 'إعلان عاجل' },
  title: {
    en: '{requestKind, select, notice {Notice} muster {Muster: report now} other {Check-in: are you OK?}}',
    fr: '{requestKind, select, notice {Avis} muster {Rassemblement : signalez-vous} other {Pointage : tout va bien ?}}',
    es: '{requestKind, select, notice {Aviso} muster {Recuento: responda ahora} other {Confirmación: ¿está bien?}}',
    ar: '{requestKind, select, notice {إعلان} muster {تجمّع: أبلغ عن حالتك الآن} other {تأكيد سلامة: هل أنت بخير؟}}',
  },
  closedTitle: {
    en: '{requestKind, select, notice {Notice ended} muster {Muster ended} other {Check-in ended}}',
    fr: '{requestKind, select, notice {Avis terminé} muster {Rassemblement terminé} other {Pointage terminé}}',
    es: '{requestKind, select, notice {Aviso finalizado} muster {Recuento finalizado} other {Confirmación finalizada}}',
    ar: '{requestKind, select, notice {انتهى الإعلان} muster {انتهى التجمّع} other {انتهى تأكيد السلامة}}',
  },
  closedText: {
    en: 'The message was: “{subject}”',
    fr: 'Le message était : « {subject} »',
    es: 'El mensaje era: «{subject}»',
    ar: 'كانت الرسالة: «{subject}»',
  },
});
