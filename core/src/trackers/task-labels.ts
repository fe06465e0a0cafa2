export const trackerTaskLabels = {
  'trackers.createSecret': 'Created the secret for trackers',
  'trackers.deleteSecret': 'Turned off reports from trackers',
  'trackers.raiseSos': 'Raised an SOS from a tracker',
};
