export const exportTaskLabels = {
  'exports.auditLog': 'Exported the audit log',
  'exports.checkIns': 'Exported safety timers',
  'exports.emergencies': 'Exported emergencies',
  'exports.incidents': 'Exported incidents',
  'exports.musters': 'Exported musters and check-ins',
  'exports.people': 'Exported people',
};
