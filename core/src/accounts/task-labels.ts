export const accountTaskLabels = {
  'auth.signIn': 'Signed in',
  'auth.signOut': 'Signed out',
  'auth.forgotPassword': 'Was sent a link for a forgotten password',
  'secondFactor.enable': 'Set up two-step sign-in',
  'secondFactor.disable': 'Turned off two-step sign-in',
  'secondFactor.reset': 'Reset a person’s two-step sign-in',
  'sessions.restrict': 'Restricted all sessions after a restore',
  'org.create': 'Created the organization',
};
