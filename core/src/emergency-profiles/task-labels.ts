export const profileTaskLabels = {
  'emergencyProfiles.save': 'Changed their emergency profile',
};
