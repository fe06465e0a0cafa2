/** The audit log's actor for a SCIM request, which no user makes. */
export const DIRECTORY_ACTOR = {
  userId: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
  name: 'The company directory',
};

export const scimTaskLabels = {
  'scim.createToken': 'Created the directory’s token',
  'scim.revokeToken': 'Revoked the directory’s token',
  'scim.createUser': 'Added a person from the directory',
  'scim.updateUser': 'Changed a person from the directory',
  'scim.deactivateUser': 'Deactivated a person from the directory',
  'scim.reactivateUser': 'Reactivated a person from the directory',
  'scim.removeUser': 'Removed a person who left the directory',
  'scim.createTeam': 'Added a team from the directory',
  'scim.updateTeam': 'Changed a team from the directory',
  'scim.updateMembers': 'Changed a team’s members from the directory',
  'scim.deleteTeam': 'Deleted a team that left the directory',
};
