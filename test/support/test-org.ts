import { randomUUID } from 'node:crypto';
import { createGrant } from '@safety/server/accounts/auth-endpoints';
import { hashPassword, setPasswordHash } from '@safety/server/accounts/credentials';
import { createOrganization } from '@safety/server/accounts/organizations';
import { createSession } from '@safety/server/accounts/sessions';
import { buildUser, saveUser } from '@safety/server/accounts/users';
import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { kebabCase, once } from 'es-toolkit';
import { Actor } from './actor';

export const TEST_PASSWORD = 'correct horse battery';
const getPasswordHash = once(() => hashPassword(TEST_PASSWORD));

const formatEmail = (name, orgName) => `${kebabCase(name)}@${kebabCase(orgName)}.example`;

/** An organization in a scenario. Its users all have `TEST_PASSWORD` and are already signed in. */
export class TestOrg {
  static async create(scenario, name) {
    const adminName = 'Ada Admin';
    const input = {
      name,
      adminName,
      adminEmail: formatEmail(adminName, name),
      adminPasswordHash: await getPasswordHash(),
    };
    const { org, admin } = await createOrganization(scenario.engine, input);
    const testOrg = Object.assign(new TestOrg(), { scenario, id: org.id, name });
    testOrg.admin = await testOrg.createActor(admin);
    return testOrg;
  }

  /** Opens a new session for `user`. */
  async createActor(user) {
    const { engine } = this.scenario;
    const sessionId = await engine.writer.runTask(this.id, 'routine', {
      run: (tx) => createSession(tx, user.id, null),
    });
    const { token } = await createGrant(engine, user, { id: this.id }, sessionId);
    return new Actor(user, token, () => this.scenario.url);
  }

  async addUser(displayName, role, fields = {}) {
    const user = buildUser({
      id: randomUUID(),
      orgId: this.id,
      email: formatEmail(displayName, this.name),
      displayName,
      role,
      ...fields,
    });
    const passwordHash = await getPasswordHash();
    await this.scenario.engine.writer.runTask(this.id, 'routine', {
      async run(tx) {
        await saveUser(tx, user);
        await setPasswordHash(tx, user.id, passwordHash);
      },
    });
    return this.createActor(user);
  }

  addTeam(name, { managers = [], responders = [] } = {}) {
    const getIds = (actors) => actors.map(({ id }) => id);
    return this.admin.put(`/teams/${randomUUID()}`, {
      name,
      managerIds: getIds(managers),
      responderIds: getIds(responders),
    });
  }

  /** A valid body for `PUT /incidents/:id`, located in Nairobi. */
  buildReport(fields = {}) {
    const categoryId = getDefaultCategoryId(this.id, 'access');
    return {
      categoryId,
      severity: 2,
      title: 'Checkpoint on the ring road',
      lat: -1.2864,
      lng: 36.8172,
      ...fields,
    };
  }
}
