import { textTaskLabels } from './texts/task-labels';
import { capitalize, lowerCase } from 'es-toolkit';
import { accountTaskLabels } from './accounts/task-labels';
import { administrationTaskLabels } from './administration/task-labels';
import { channelTaskLabels } from './channels/task-labels';
import { COMMANDS, findCommand } from './commands';
import { profileTaskLabels } from './emergency-profiles/task-labels';
import { exportTaskLabels } from './exports/task-labels';
import { hazardTaskLabels } from './hazards/task-labels';
import type { AuditEntry } from './history/reports';
import { importTaskLabels } from './imports/task-labels';
import { musterTaskLabels } from './musters/task-labels';
import { scimTaskLabels } from './scim/task-labels';
import { sosTaskLabels } from './sos/task-labels';
import { ssoTaskLabels } from './sso/task-labels';
import { trackerTaskLabels } from './trackers/task-labels';
import { voiceTaskLabels } from './voice/task-labels';

/** The audit log's wording for writes that are not commands. A task cannot be logged without an entry. */
const TASK_LABELS = {
  ...accountTaskLabels,
  ...administrationTaskLabels,
  ...channelTaskLabels,
  ...profileTaskLabels,
  ...exportTaskLabels,
  ...hazardTaskLabels,
  ...importTaskLabels,
  ...musterTaskLabels,
  ...scimTaskLabels,
  ...sosTaskLabels,
  ...ssoTaskLabels,
  ...textTaskLabels,
  ...trackerTaskLabels,
  ...voiceTaskLabels,
};
export type TaskName = keyof typeof TASK_LABELS;

/** By `Receipt.command`. The audit log is English, like the console. */
export const COMMAND_LABELS: Record<string, string> = {
  ...TASK_LABELS,
  ...Object.fromEntries(COMMANDS.map(({ name, auditLabel }) => [name, auditLabel])),
};

/** "Closed an emergency", "Changed a person: role, phone" or "Deleted a webhook: Alarm centre". */
export function formatAuditAction({
  command,
  action,
  partName,
}: Pick<AuditEntry, 'command' | 'action' | 'partName'>): string {
  const label = COMMAND_LABELS[command] ?? capitalize(lowerCase(command));
  if (partName) return `${label}: ${partName}`;
  if (!action) return label;
  return (
    findCommand(command)?.actionLabels?.[action] ?? `${label}: ${action.split(',').map(lowerCase).join(', ')}`
  );
}
