export const administrationTaskLabels = {
  'me.changePassword': 'Changed their password',
  'passwordLinks.create': 'Created a password link',
  'passwordLinks.invite': 'Invited everyone without a password',
  'passwordLinks.redeem': 'Set a password from a link',
  'users.requestErasure': 'Asked to erase a person',
  'users.erase': 'Erased a person',
};
