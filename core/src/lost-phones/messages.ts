import { defineMessages } from '../i18n';

export const lostPhoneMessages = defineMessages({
  markLost: {
    en: 'Phone lost or seized',
    fr: 'Téléphone perdu ou saisi',
    es: 'Teléfono perdido o incautado',
    ar: 'الهاتف مفقود أو مُصادَر',
  },
  markTitle: {
    en: 'Mark the phone of {name} as lost or seized?',
    fr: 'Déclarer le téléphone de {name} perdu ou saisi ?',
    es: '¿Marcar el teléfono de {name} como perdido o incautado?',
    ar: 'هل تريد تسجيل هاتف {name} مفقودًا أو مُصادَرًا؟',
  },
  markConsequences: {
    en: 'This signs them out everywhere and wipes the app when it next connects. No text, call or email goes to them until you clear the mark. An SOS from that phone still arrives, and it goes on sending positions while their emergency is open.',
    fr: 'La personne est déconnectée partout, et l’application est effacée à sa prochaine connexion. Aucun SMS, appel ou e-mail ne lui parvient jusqu’à la levée du blocage. Un SOS de ce téléphone arrive toujours, et il continue d’envoyer sa position tant que l’urgence est ouverte.',
    es: 'Se cierran todas sus sesiones y la aplicación se borra al volver a conectarse. No recibirá SMS, llamadas ni correos hasta que quite la marca. Un SOS de ese teléfono sigue llegando, y sigue enviando su ubicación mientras la emergencia esté abierta.',
    ar: 'يُسجَّل خروجه من كل الأجهزة ويُمسح التطبيق عند اتصاله التالي. لا تُرسل إليه رسائل أو مكالمات أو بريد حتى تُزيل العلامة. تظل الاستغاثة من ذلك الهاتف تصل، ويواصل إرسال موقعه ما دامت حالة الطوارئ مفتوحة.',
  },
  confirmMark: {
    en: 'Mark as lost',
    fr: 'Déclarer perdu',
    es: 'Marcar como perdido',
    ar: 'تسجيله مفقودًا',
  },
  marked: {
    en: 'Phone marked as lost or seized',
    fr: 'Téléphone déclaré perdu ou saisi',
    es: 'Teléfono marcado como perdido o incautado',
    ar: 'الهاتف مسجَّل مفقودًا أو مُصادَرًا',
  },
  markedHint: {
    en: 'Someone else may hold it, so do not call or text it.',
    fr: 'Quelqu’un d’autre le détient peut-être : n’appelez pas et n’écrivez pas.',
    es: 'Puede tenerlo otra persona, así que no llame ni escriba.',
    ar: 'قد يكون في يد شخص آخر، فلا تتصل به ولا تراسله.',
  },
  clearMark: {
    en: 'Clear the mark',
    fr: 'Lever le blocage',
    es: 'Quitar la marca',
    ar: 'إزالة العلامة',
  },
  clearConsequences: {
    en: 'Texts, calls and emails go to {name} again. First make sure that only they can read their number and mailbox.',
    fr: '{name} recevra de nouveau SMS, appels et e-mails. Vérifiez d’abord que personne d’autre n’a accès à son numéro ni à sa messagerie.',
    es: '{name} volverá a recibir SMS, llamadas y correos. Compruebe antes que nadie más tiene acceso a su número ni a su correo.',
    ar: 'ستعود الرسائل والمكالمات والبريد إلى {name}. تأكد أولًا أن رقمه وبريده لا يصل إليهما غيره.',
  },
  fromLostPhone: {
    en: 'Sent from a phone marked as lost or seized',
    fr: 'Envoyé d’un téléphone déclaré perdu ou saisi',
    es: 'Enviado desde un teléfono marcado como perdido o incautado',
    ar: 'أُرسل من هاتف مسجَّل مفقودًا أو مُصادَرًا',
  },
});

export const lostPhoneRefusals = defineMessages({
  notAllowed: {
    en: 'Only an admin, the person’s managers and whoever was alerted to their open emergency can do this.',
    fr: 'Seuls un administrateur, ses responsables et les personnes alertées de son urgence en cours peuvent le faire.',
    es: 'Solo pueden hacerlo un administrador, sus responsables y quien recibió la alerta de su emergencia abierta.',
    ar: 'لا يفعل ذلك إلا مسؤول أو مديرو الشخص أو من نُبّه إلى حالة طوارئه المفتوحة.',
  },
  ownMark: {
    en: 'Ask an admin to clear the mark on your own phone.',
    fr: 'Demandez à un administrateur de lever le blocage de votre téléphone.',
    es: 'Pida a un administrador que quite la marca de su teléfono.',
    ar: 'اطلب من مسؤول إزالة العلامة عن هاتفك.',
  },
  cannotText: {
    en: 'This phone is marked as lost or seized, so no text goes to it.',
    fr: 'Ce téléphone est déclaré perdu ou saisi : aucun SMS ne lui est envoyé.',
    es: 'Este teléfono está marcado como perdido o incautado, así que no se le envían SMS.',
    ar: 'هذا الهاتف مسجَّل مفقودًا أو مُصادَرًا، فلا تُرسل إليه رسائل.',
  },
});
