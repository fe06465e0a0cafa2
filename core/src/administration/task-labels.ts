import { administrationCommands } from './commands';

export const administrationTaskLabels = {
  'me.changePassword': 'Changed their password',
  'passwordLinks.create': 'Created a password link',
  'passwordLinks.invite': 'Invited everyone without a password',
  'passwordLinks.redeem': 'Set a password from a link',
  'users.remove': administrationCommands.removeUser.auditLabel,
  'users.erase': 'Erased a person',
};
