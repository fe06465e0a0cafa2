import { accountCommands } from './accounts/commands';
import { alertCommands } from './alerts/commands';
import type { Command } from './command-definition';
import { emergencyCommands } from './emergencies/commands';
import { incidentCommands } from './incidents/commands';
import { musterCommands } from './musters/commands';
import { placeCommands } from './places/commands';
import { sosCommands } from './sos/commands';
import { timerCommands } from './timers/commands';

const COMMAND_GROUPS: Record<string, Command>[] = [
  accountCommands,
  alertCommands,
  emergencyCommands,
  incidentCommands,
  musterCommands,
  placeCommands,
  sosCommands,
  timerCommands,
];

const COMMANDS_BY_NAME = new Map(
  COMMAND_GROUPS.flatMap((group) => Object.values(group)).map((command) => [command.name, command]),
);

/** Resolves the command name stored with a queued write. */
export function getCommand(name: string): Command {
  const command = COMMANDS_BY_NAME.get(name);
  if (!command) throw new Error(`Command "${name}" is not registered in COMMAND_GROUPS`);
  return command;
}
