import { isEqual } from 'es-toolkit';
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
    if (world.hasImportedAgain && !isEqual(before.users, after.users))
      yield '8 Twice: importing the same staff list again changed a person';
    world.hasImportedAgain = false;
  },
};
