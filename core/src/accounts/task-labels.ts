export const accountTaskLabels = {
  'auth.signIn': 'Signed in',
  'auth.signOut': 'Signed out',
  'org.create': 'Created the organization',
};
