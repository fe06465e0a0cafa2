export const accountTaskLabels = {
  'auth.signIn': 'Signed in',
  'auth.signOut': 'Signed out',
  'sessions.restrict': 'Restricted all sessions after a restore',
  'org.create': 'Created the organization',
};
