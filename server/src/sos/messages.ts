import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  received: {
    en: 'Your SOS is received, and responders are being alerted.',
    fr: 'Votre SOS est arrivé, et les intervenants sont alertés.',
    es: 'Recibimos su SOS y se avisa al equipo de respuesta.',
    ar: 'وصلت استغاثتك، ويجري تنبيه المستجيبين.',
  },
  nobodyAlerted: {
    en: 'Your SOS is received, but nobody could be alerted. Call for help another way.',
    fr: 'Votre SOS est arrivé, mais personne n’a pu être alerté. Appelez les secours autrement.',
    es: 'Recibimos su SOS, pero no se pudo avisar a nadie. Pida ayuda de otra forma.',
    ar: 'وصلت استغاثتك، لكن تعذّر تنبيه أي شخص. اطلب المساعدة بطريقة أخرى.',
  },
  acknowledged: {
    en: '{name} has acknowledged your SOS.',
    fr: '{name} a pris en charge votre SOS.',
    es: '{name} ha asumido su SOS.',
    ar: 'تولّى {name} استغاثتك.',
  },
  closed: {
    en: '{name} closed your SOS. Text SOS if you still need help.',
    fr: '{name} a clos votre SOS. Envoyez SOS si vous avez encore besoin de secours.',
    es: '{name} ha cerrado su SOS. Escriba SOS si sigue necesitando ayuda.',
    ar: 'أغلق {name} استغاثتك. أرسل SOS إن كنت ما زلت تحتاج إلى مساعدة.',
  },
  resolved: {
    en: 'Your SOS has ended.',
    fr: 'Votre SOS est terminé.',
    es: 'Su SOS ha terminado.',
    ar: 'انتهت استغاثتك.',
  },
});
