export const hazardTaskLabels = {
  'hazards.deleteFeed': 'Unsubscribed from a hazard feed',
  'hazards.saveFeed': 'Saved a hazard feed',
};
