import { isEqual, mapValues, omit } from 'es-toolkit';
import { createCsv, importFile } from '../../imports/support';

function importStaffList({ admin, team, worker, colleague, deputy }) {
  const rows = [worker, colleague, deputy].map(({ name, email, user: { role } }) => ({
    name,
    email,
    role,
    team: role === 'worker' ? team.name : '',
  }));
  return importFile(admin, 'people', createCsv(rows));
}

/** Without the expectation that the model adds to each row. */
const getStoredUsers = ({ users }) => mapValues(users, (user) => omit(user, ['requiredFixNumber']));

export const FEATURE = {
  setUp: importStaffList,
  actions: {
    importStaffListAgain: {
      weight: 1,
      isPossible: (person, { admin }) => person === admin,
      run({ world }) {
        world.hasImportedAgain = true;
        return importStaffList(world);
      },
    },
  },
  *checkStep({ world, before, after }) {
    if (world.hasImportedAgain && !isEqual(getStoredUsers(before), getStoredUsers(after)))
      yield '8 Twice: importing the same staff list again changed a person';
    world.hasImportedAgain = false;
  },
};
