import { defineMessages } from '../i18n';

export const caseRefusals = defineMessages({
  stillHeld: {
    en: 'None of these people receives confidential reports. Your report is still held.',
    fr: 'Aucune de ces personnes ne reçoit les signalements confidentiels. Le vôtre reste en attente.',
    es: 'Ninguna de estas personas recibe reportes confidenciales. Su reporte sigue retenido.',
    ar: 'لا أحد من هؤلاء يستلم البلاغات السرية. ما زال بلاغك معلّقًا.',
  },
  hasHandler: {
    en: 'This report has a handler. Ask them to add someone else.',
    fr: 'Ce signalement a déjà un destinataire. Demandez-lui d’ajouter une autre personne.',
    es: 'Este reporte ya tiene quien lo atienda. Pídale que añada a otra persona.',
    ar: 'لهذا البلاغ من يتولاه. اطلب منه إضافة شخص آخر.',
  },
});
