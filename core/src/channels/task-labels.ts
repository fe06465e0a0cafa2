export const channelTaskLabels = {
  'channels.createInboundSmsSecret': 'Created the secret for incoming SMS',
  'channels.deleteInboundSmsSecret': 'Turned off incoming SMS',
  'channels.deleteSmsGateway': 'Removed the SMS gateway',
  'channels.deleteWebhook': 'Deleted a webhook',
  'channels.saveSmsGateway': 'Saved the SMS gateway',
  'channels.saveWebhook': 'Saved a webhook',
};
