export const musterTaskLabels = {
  'sms.answerMuster': 'Answered a muster by SMS',
};
