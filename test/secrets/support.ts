import { createTemporaryDirectory } from '../support/server-process';

export async function restartWith(scenario, environment) {
  await scenario.stopServers();
  scenario.environment = { ...scenario.environment, ...environment };
  await scenario.startServer();
}

/** Restarts the server without the database's key. The error that it logs about that is marked as expected. */
export async function loseSecretsKey(scenario) {
  await restartWith(scenario, { SECRETS_KEY: '', DATA_DIR: await createTemporaryDirectory() });
  return scenario.takeLoggedErrors();
}
