export const textTaskLabels = {
  'sms.sendCommand': 'Sent a command by SMS',
};
