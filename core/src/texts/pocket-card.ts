import { defineMessages } from '../i18n';

export const cardMessages = defineMessages({
  textTo: { en: 'Send a text to', fr: 'Envoyez un SMS au', es: 'Envíe un SMS al', ar: 'أرسل رسالة نصية إلى' },
  sos: {
    en: 'You need help. Add what happened and where you are.',
    fr: 'Vous avez besoin d’aide. Ajoutez ce qui se passe et où.',
    es: 'Necesita ayuda. Añada qué pasa y dónde está.',
    ar: 'تحتاج إلى مساعدة. أضف ما حدث ومكانك.',
  },
  start: {
    en: 'Starts a 60-minute timer. Add your task after the minutes.',
    fr: 'Lance un minuteur de 60 minutes. Ajoutez ensuite votre tâche.',
    es: 'Inicia un temporizador de 60 minutos. Añada después su tarea.',
    ar: 'يبدأ مؤقتًا مدته 60 دقيقة. أضف مهمتك بعد الدقائق.',
  },
  ok: {
    en: 'Checks in, and starts the next interval.',
    fr: 'Confirme que tout va bien et relance le minuteur.',
    es: 'Confirma que está bien y reinicia el temporizador.',
    ar: 'يؤكد سلامتك ويبدأ الفترة التالية.',
  },
  end: {
    en: 'You have finished. Nobody watches after this.',
    fr: 'Vous avez terminé. Plus personne ne veille.',
    es: 'Ha terminado. Después nadie vigila.',
    ar: 'أنهيت عملك. لا أحد يراقب بعد ذلك.',
  },
  journey: {
    en: 'On a journey, at each waypoint. Or DELAY 30 if you are late.',
    fr: 'En trajet, à chaque étape. Ou DELAY 30 en cas de retard.',
    es: 'En un viaje, en cada parada. O DELAY 30 si se retrasa.',
    ar: 'في الرحلة، عند كل محطة. أو DELAY 30 إن تأخرت.',
  },
  answer: {
    en: 'Answers a request, with its code. Or HELP and the code.',
    fr: 'Répond à une demande, avec son code. Ou HELP et le code.',
    es: 'Responde a una solicitud, con su código. O HELP y el código.',
    ar: 'يجيب عن طلب برمزه. أو HELP مع الرمز.',
  },
  acknowledge: {
    en: 'Responders: takes the emergency with that code.',
    fr: 'Intervenants : prend en charge l’urgence de ce code.',
    es: 'Equipo de respuesta: asume la emergencia de ese código.',
    ar: 'للمستجيبين: يتولى حالة الطوارئ ذات هذا الرمز.',
  },
  replyAdvice: {
    en: 'No reply? Your text may not have arrived: call.',
    fr: 'Pas de réponse ? Votre SMS n’est peut-être pas arrivé. Appelez.',
    es: '¿Sin respuesta? Puede que su SMS no haya llegado: llame.',
    ar: 'لم يصلك رد؟ ربما لم تصل رسالتك: اتصل.',
  },
  pinAdvice: {
    en: 'If you have a PIN, add it after OK, END, ARRIVED and DELAY, never after SOS. Then delete the sent text.',
    fr: 'Si vous avez un PIN, ajoutez-le après OK, END, ARRIVED et DELAY, jamais après SOS. Effacez ensuite le SMS envoyé.',
    es: 'Si tiene PIN, añádalo tras OK, END, ARRIVED y DELAY, nunca tras SOS. Luego borre el SMS enviado.',
    ar: 'إن كان لديك رمز PIN فأضفه بعد OK وEND وARRIVED وDELAY، ولا تضفه أبدًا بعد SOS. ثم احذف الرسالة المرسلة.',
  },
});
