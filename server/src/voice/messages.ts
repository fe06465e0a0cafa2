import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  greeting: {
    en: 'This is Workforce Safety.',
    fr: 'Ici Workforce Safety.',
    es: 'Le llama Workforce Safety.',
    ar: 'هذا اتصال من Workforce Safety.',
  },
  moreEmergencies: {
    en: '{count, plural, one {One more emergency is} other {# more emergencies are}} waiting in the app.',
    fr: '{count, plural, one {Une autre urgence attend} other {# autres urgences attendent}} dans l’application.',
    es: '{count, plural, one {Hay otra emergencia} other {Hay # emergencias más}} en la aplicación.',
    ar: 'عدد حالات الطوارئ الأخرى في التطبيق: {count}.',
  },
  pressToAcknowledge: {
    en: 'Press 1 to acknowledge.',
    fr: 'Appuyez sur 1 pour prendre en charge.',
    es: 'Pulse 1 para asumir la emergencia.',
    ar: 'اضغط 1 لتولّي الحالة.',
  },
  nothingWaiting: {
    en: 'No emergency is waiting for you to acknowledge it now.',
    fr: 'Aucune urgence n’attend plus votre prise en charge.',
    es: 'Ya no hay ninguna emergencia pendiente de que usted la asuma.',
    ar: 'لا توجد الآن حالة طوارئ تنتظر أن تتولاها.',
  },
  detailsInApp: {
    en: 'The details are in the app.',
    fr: 'Les détails sont dans l’application.',
    es: 'Los detalles están en la aplicación.',
    ar: 'التفاصيل في التطبيق.',
  },
  pressToTest: {
    en: 'Press 1 to test your keypad.',
    fr: 'Appuyez sur 1 pour tester votre clavier.',
    es: 'Pulse 1 para probar su teclado.',
    ar: 'اضغط 1 لاختبار لوحة المفاتيح.',
  },
  testPassed: {
    en: 'Your key arrived. Calls work.',
    fr: 'Votre touche est arrivée. Les appels fonctionnent.',
    es: 'Recibimos su tecla. Las llamadas funcionan.',
    ar: 'وصلت ضغطتك. المكالمات تعمل.',
  },
});
