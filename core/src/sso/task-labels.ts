export const ssoTaskLabels = {
  'sso.signIn': 'Signed in with their company account',
  'sso.save': 'Changed company sign-in',
  'sso.require': 'Required company sign-in',
  'sso.allowPasswords': 'Allowed passwords beside company sign-in',
  'sso.delete': 'Turned off company sign-in',
  'sso.unlink': 'Unlinked a person’s company account',
};
