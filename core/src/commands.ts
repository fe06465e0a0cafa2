import { lostPhoneCommands } from './lost-phones/commands';
import { inboxCommands } from './texts/commands';
import { caseCommands } from './cases/commands';
import { accountCommands } from './accounts/commands';
import { administrationCommands } from './administration/commands';
import { alertCommands } from './alerts/commands';
import type { Command } from './command-definition';
import { emergencyCommands } from './emergencies/commands';
import { pinCommands } from './emergencies/pins/commands';
import { incidentCommands } from './incidents/commands';
import { journeyCommands } from './journeys/commands';
import { musterCommands } from './musters/commands';
import { placeCommands } from './places/commands';
import { procedureCommands } from './procedures/commands';
import { rotaCommands } from './rotas/commands';
import { sosCommands } from './sos/commands';
import { timerCommands } from './timers/commands';
import { trackerCommands } from './trackers/commands';

const COMMAND_GROUPS: Record<string, Command>[] = [
  accountCommands,
  administrationCommands,
  alertCommands,
  emergencyCommands,
  incidentCommands,
  musterCommands,
  pinCommands,
  placeCommands,
  procedureCommands,
  sosCommands,
  timerCommands,
  inboxCommands,
  caseCommands,
  rotaCommands,
  journeyCommands,
  lostPhoneCommands,
  trackerCommands,
];

export const COMMANDS = COMMAND_GROUPS.flatMap((group) => Object.values(group));
const COMMANDS_BY_NAME = new Map(COMMANDS.map((command) => [command.name, command]));

/** Undefined for a name that another version stored. */
export function findCommand(name: string): Command | undefined {
  return COMMANDS_BY_NAME.get(name);
}

export function getCommand(name: string): Command {
  const command = findCommand(name);
  if (!command) throw new Error(`Command "${name}" is not registered in COMMAND_GROUPS`);
  return command;
}
