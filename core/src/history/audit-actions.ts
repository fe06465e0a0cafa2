import { capitalize, lowerCase } from 'es-toolkit';
import type { AuditEntry } from './reports';

/** By `Receipt.command`. The audit log is English, like the console. */
export const COMMAND_LABELS: Record<string, string> = {
  'alerts.acknowledge': 'Acknowledged an alert',
  'assemblyPoints.delete': 'Deleted an assembly point',
  'assemblyPoints.save': 'Saved an assembly point',
  'auth.signIn': 'Signed in',
  'auth.signOut': 'Signed out',
  'categories.save': 'Saved a category',
  'channels.createInboundSmsSecret': 'Created the secret for incoming SMS',
  'channels.deleteInboundSmsSecret': 'Turned off incoming SMS',
  'channels.deleteSmsGateway': 'Removed the SMS gateway',
  'channels.deleteWebhook': 'Deleted a webhook',
  'channels.saveSmsGateway': 'Saved the SMS gateway',
  'channels.saveWebhook': 'Saved a webhook',
  'devices.revoke': 'Signed out a device',
  'emergencies.confirmArrival': 'Received an emergency on a device',
  'emergencies.reportPosition': 'Sent a position in an emergency',
  'emergencies.update': 'Handled an emergency',
  'exports.auditLog': 'Exported the audit log',
  'exports.checkIns': 'Exported safety timers',
  'exports.emergencies': 'Exported emergencies',
  'exports.incidents': 'Exported incidents',
  'exports.musters': 'Exported musters and check-ins',
  'geofenceEvents.report': 'Reported a geofence event',
  'geofences.delete': 'Deleted a geofence',
  'geofences.save': 'Saved a geofence',
  'hazards.deleteFeed': 'Unsubscribed from a hazard feed',
  'hazards.saveFeed': 'Saved a hazard feed',
  'imports.hazards': 'Imported hazards',
  'imports.incidents': 'Imported incidents',
  'imports.people': 'Imported people',
  'imports.places': 'Imported places',
  'incidents.addPhoto': 'Added a photo to a report',
  'incidents.addUpdate': 'Added an update to an incident',
  'incidents.correct': 'Corrected an incident',
  'incidents.delete': 'Deleted a report',
  'incidents.report': 'Reported an incident',
  'incidents.review': 'Reviewed an incident',
  'me.changePassword': 'Changed their password',
  'me.update': 'Changed their own settings',
  'org.create': 'Created the organization',
  'org.update': 'Changed the organization’s settings',
  'passwordLinks.create': 'Created a password link',
  'passwordLinks.invite': 'Invited everyone without a password',
  'passwordLinks.redeem': 'Set a password from a link',
  'pins.reset': 'Reset a person’s PINs',
  'pins.set': 'Changed their PINs',
  'pois.delete': 'Deleted a point of interest',
  'pois.save': 'Saved a point of interest',
  'requests.send': 'Sent a muster or check-in',
  'requests.sendForIncident': 'Sent a check-in to people near an incident',
  'requests.update': 'Reminded or closed a muster or check-in',
  'responses.answer': 'Answered a muster or check-in',
  'responses.answerWithPin': 'Answered a muster or check-in with a PIN',
  'sms.answerMuster': 'Answered a muster by SMS',
  'sms.raiseSos': 'Raised an SOS by SMS',
  'sos.raise': 'Raised an SOS',
  'sos.update': 'Acknowledged or resolved an SOS',
  'teams.delete': 'Deleted a team',
  'teams.save': 'Saved a team',
  'timers.start': 'Started a safety timer',
  'timers.update': 'Updated a safety timer',
  'users.erase': 'Erased a person',
  'users.remove': 'Removed a person',
  'users.save': 'Saved a person',
  'users.update': 'Changed a person',
  'visitors.add': 'Added a visitor',
  'visitors.remove': 'Removed a visitor',
};

/** By command, then by `Receipt.action`. */
const ACTION_LABELS: Record<string, Record<string, string>> = {
  'emergencies.update': {
    acknowledge: 'Acknowledged an emergency',
    escalate: 'Escalated an emergency',
    note: 'Added a note to an emergency',
    close: 'Closed an emergency',
  },
  'incidents.review': {
    verified: 'Verified a report',
    rejected: 'Rejected a report',
    retracted: 'Retracted an incident',
  },
  'requests.send': { muster: 'Started a muster', checkin: 'Sent a check-in' },
  'requests.update': { close: 'Closed a muster or check-in', remind: 'Sent a reminder' },
  'sos.update': { acknowledge: 'Acknowledged an SOS', resolve: 'Resolved an SOS' },
};

/** "Closed an emergency", or "Changed a person: role, phone". */
export function formatAuditAction({ command, action }: Pick<AuditEntry, 'command' | 'action'>): string {
  const label = COMMAND_LABELS[command] ?? capitalize(lowerCase(command));
  if (!action) return label;
  return ACTION_LABELS[command]?.[action] ?? `${label}: ${action.split(',').map(lowerCase).join(', ')}`;
}
