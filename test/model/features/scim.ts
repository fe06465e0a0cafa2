import { createDirectory } from '../../scim/support';

export const FEATURE = {
  async setUp(world) {
    const { token } = await world.admin.post('/org/scim-token');
    world.directory = createDirectory(world.scenario, token);
  },
  actions: {
    toggleTeamFromDirectory: {
      weight: 1,
      isPossible: (person, { worker, colleague }) => person === worker || person === colleague,
      async run({ person, world: { directory, team }, stored }) {
        const op = stored.users[person.id].team_ids.includes(team.id) ? 'Remove' : 'Add';
        const { status } = await directory.patch(`/Groups/${team.id}`, {
          op,
          path: 'members',
          value: [{ value: person.id }],
        });
        if (status !== 204) throw new Error(`PATCH /Groups returned ${status}`);
      },
    },
  },
};
