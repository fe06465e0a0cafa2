import { defineMessages } from './i18n';

export const formattingMessages = defineMessages({
  justNow: { en: 'just now', fr: 'à l’instant', es: 'ahora mismo', ar: 'الآن' },
  ago: { en: '{duration} ago', fr: 'il y a {duration}', es: 'hace {duration}', ar: 'قبل {duration}' },
  seconds: {
    en: '{count, number} s',
    fr: '{count, number} s',
    es: '{count, number} s',
    ar: '{count, number} ث',
  },
  minutes: {
    en: '{count, number} min',
    fr: '{count, number} min',
    es: '{count, number} min',
    ar: '{count, number} د',
  },
  hours: {
    en: '{count, number} h',
    fr: '{count, number} h',
    es: '{count, number} h',
    ar: '{count, number} س',
  },
  days: {
    en: '{count, plural, one {# day} other {# days}}',
    fr: '{count, plural, one {# jour} other {# jours}}',
    es: '{count, plural, one {# día} other {# días}}',
    ar: '{count, plural, one {يوم} two {يومين} few {# أيام} many {# يومًا} other {# يوم}}',
  },
  meters: {
    en: '{count, number} m',
    fr: '{count, number} m',
    es: '{count, number} m',
    ar: '{count, number} م',
  },
  kilometers: {
    en: '{count, number} km',
    fr: '{count, number} km',
    es: '{count, number} km',
    ar: '{count, number} كم',
  },
  listSeparator: { en: ', ', fr: ', ', es: ', ', ar: ' و' },
  listEnd: { en: '{head} and {last}', fr: '{head} et {last}', es: '{head} y {last}', ar: '{head} و{last}' },
});
