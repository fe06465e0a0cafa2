export const sosTaskLabels = {
  'sms.raiseSos': 'Raised an SOS by SMS',
};
