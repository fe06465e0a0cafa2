export const voiceTaskLabels = {
  'voice.acknowledge': 'Acknowledged an emergency in a call',
  'voice.deleteService': 'Turned off voice calls',
  'voice.saveCallLimit': 'Changed the daily limit on voice calls',
  'voice.saveService': 'Saved the voice service',
};
