import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  duty: { en: 'Duty', fr: 'Astreinte', es: 'Guardia', ar: 'المناوبة' },
  onDuty: {
    en: 'You are on duty',
    fr: 'Vous êtes d’astreinte',
    es: 'Está de guardia',
    ar: 'أنت في المناوبة',
  },
  onDutyUntil: {
    en: 'You are on duty until {time}',
    fr: 'Vous êtes d’astreinte. Fin : {time}',
    es: 'Está de guardia. Termina: {time}',
    ar: 'أنت في المناوبة حتى {time}',
  },
  otherOnDuty: {
    en: '{name} is on duty',
    fr: '{name} est d’astreinte',
    es: '{name} está de guardia',
    ar: '{name} في المناوبة',
  },
  otherOnDutyUntil: {
    en: '{name} is on duty until {time}',
    fr: '{name} est d’astreinte. Fin : {time}',
    es: '{name} está de guardia. Termina: {time}',
    ar: '{name} في المناوبة حتى {time}',
  },
  nobodyOnDuty: {
    en: 'Nobody is on duty',
    fr: 'Personne n’est d’astreinte',
    es: 'Nadie está de guardia',
    ar: 'لا أحد في المناوبة',
  },
  unknown: {
    en: 'Connect to see who is on duty',
    fr: 'Connectez-vous pour voir qui est d’astreinte',
    es: 'Conéctese para ver quién está de guardia',
    ar: 'اتصل بالشبكة لمعرفة من في المناوبة',
  },
  offline: {
    en: 'You are offline. The rota may have changed, and alarms cannot reach this app.',
    fr: 'Vous êtes hors ligne. Le planning a pu changer, et les alarmes ne parviennent pas à cette application.',
    es: 'No tiene conexión. El turno puede haber cambiado y las alarmas no llegan a esta aplicación.',
    ar: 'أنت غير متصل. ربما تغيّر الجدول، ولا تصل الإنذارات إلى هذا التطبيق.',
  },
  nextShift: {
    en: 'Your next shift: {time}',
    fr: 'Votre prochaine astreinte : {time}',
    es: 'Su próxima guardia: {time}',
    ar: 'مناوبتك التالية: {time}',
  },
  nextShifts: {
    en: 'Your next shifts',
    fr: 'Vos prochaines astreintes',
    es: 'Sus próximas guardias',
    ar: 'مناوباتك التالية',
  },
  until: { en: 'Until {time}', fr: 'Fin : {time}', es: 'Termina: {time}', ar: 'حتى {time}' },
  localTimes: {
    en: 'Times are in this phone’s time zone.',
    fr: 'Les heures sont celles du fuseau de ce téléphone.',
    es: 'Las horas están en la zona horaria de este teléfono.',
    ar: 'الأوقات بحسب المنطقة الزمنية لهذا الهاتف.',
  },
  takeDuty: {
    en: 'Take duty now',
    fr: 'Prendre l’astreinte maintenant',
    es: 'Asumir la guardia ahora',
    ar: 'تولَّ المناوبة الآن',
  },
  takeDutyHint: {
    en: 'Alarms for this rota come to you instead. Whoever is on duty is told.',
    fr: 'Les alarmes de ce planning vous parviendront. La personne d’astreinte en sera informée.',
    es: 'Las alarmas de este turno le llegarán a usted. Se avisará a quien esté de guardia.',
    ar: 'ستصلك إنذارات هذا الجدول، وسيُبلَّغ من في المناوبة بذلك.',
  },
  howLong: { en: 'For how long', fr: 'Pour combien de temps', es: 'Durante cuánto tiempo', ar: 'المدة' },
  restOfShift: {
    en: 'The rest of this shift',
    fr: 'Le reste de cette astreinte',
    es: 'El resto de esta guardia',
    ar: 'بقية هذه المناوبة',
  },
  confirmTakeDuty: {
    en: 'Take duty',
    fr: 'Prendre l’astreinte',
    es: 'Asumir la guardia',
    ar: 'تولَّ المناوبة',
  },
  handBack: { en: 'Hand duty back', fr: 'Rendre l’astreinte', es: 'Devolver la guardia', ar: 'أعِد المناوبة' },
  handBackHint: {
    en: 'It returns to whoever’s turn it is, and they are told. If it is nobody’s turn, nobody is on duty.',
    fr: 'Elle revient à la personne dont c’est le tour, qui en sera informée. Si ce n’est le tour de personne, personne ne sera d’astreinte.',
    es: 'Vuelve a la persona a quien le toca, y se le avisa. Si no le toca a nadie, nadie estará de guardia.',
    ar: 'تعود إلى صاحب الدور ويُبلَّغ بذلك. وإن لم يكن الدور لأحد فلن يكون أحد في المناوبة.',
  },
  noRota: {
    en: 'You are on no rota',
    fr: 'Vous ne figurez sur aucun planning',
    es: 'No está en ningún turno',
    ar: 'لست في أي جدول مناوبات',
  },
});
