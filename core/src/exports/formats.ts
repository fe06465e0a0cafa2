export const EXPORT_FORMATS = {
  incidents: ['csv', 'geojson'],
  'check-ins': ['csv'],
  musters: ['csv'],
  emergencies: ['csv'],
  people: ['csv'],
  'audit-log': ['csv'],
} as const;

export type ExportKind = keyof typeof EXPORT_FORMATS;
export type ExportFormat = (typeof EXPORT_FORMATS)[ExportKind][number];

export function getExportPath(kind: ExportKind, format: ExportFormat): string {
  return `/exports/${kind}.${format}`;
}
