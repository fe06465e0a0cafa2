import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  title: { en: 'Your trackers', fr: 'Vos balises', es: 'Sus rastreadores', ar: 'أجهزة التتبع الخاصة بك' },
  footnote: {
    en: 'A tracker’s position counts as yours, and the same people see it. Going off duty stops it too, unless a timer, journey or emergency is open. Admins see when it last reported, not where.',
    fr: 'La position d’une balise compte comme la vôtre, et les mêmes personnes la voient. Hors service, elle n’est plus conservée, sauf pendant un minuteur, un trajet ou une urgence. Les administrateurs voient l’heure de son dernier signal, pas le lieu.',
    es: 'La posición de un rastreador cuenta como la suya y la ven las mismas personas. Fuera de servicio tampoco se guarda, salvo durante un temporizador, un viaje o una emergencia. Los administradores ven cuándo informó por última vez, no dónde.',
    ar: 'يُعدّ موقع جهاز التتبع موقعك، ويراه الأشخاص أنفسهم. لا يُحفظ خارج الدوام إلا أثناء مؤقت أو رحلة أو حالة طوارئ. يرى المسؤولون وقت آخر إشارة منه، لا مكانها.',
  },
});
