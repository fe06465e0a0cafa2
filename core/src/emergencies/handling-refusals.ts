import { defineMessages } from '../i18n';

export const handlingRefusals = defineMessages({
  notHolder: {
    en: 'You do not hold this emergency. Look at it again, and acknowledge it first.',
    fr: 'Vous n’avez pas cette urgence en charge. Consultez-la de nouveau et prenez-la d’abord en charge.',
    es: 'Usted no tiene a cargo esta emergencia. Revísela de nuevo y atiéndala primero.',
    ar: 'لست من يتولى حالة الطوارئ هذه. راجعها مجددًا وأكّد استلامها أولًا.',
  },
  cannotTakeOver: {
    en: 'That person cannot take over this emergency. It is still with you.',
    fr: 'Cette personne ne peut pas reprendre cette urgence. Vous en avez toujours la charge.',
    es: 'Esa persona no puede asumir esta emergencia. Sigue a su cargo.',
    ar: 'لا يمكن لهذا الشخص تولّي حالة الطوارئ هذه. ما زالت لديك.',
  },
});
