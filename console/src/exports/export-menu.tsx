import { Button, Menu, Text } from '@mantine/core';
import { formatPath } from '@safety/client/api';
import { useSession } from '@safety/client/react/session-hooks';
import {
  EXPORT_FORMATS,
  getExportPath,
  type ExportFormat,
  type ExportKind,
} from '@safety/core/exports/formats';
import { toTimestamp } from '@safety/core/time';
import { useMutation } from '@tanstack/react-query';
import { ChevronDown, Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { downloadFile } from '../shell/download-file';
import { notifyError } from '../ui/feedback';

const FORMAT_WORDING: Record<ExportFormat, { label: string; description: string }> = {
  csv: { label: 'CSV', description: 'For Excel and other spreadsheets' },
  geojson: { label: 'GeoJSON', description: 'For QGIS and other map tools' },
};

interface ExportMenuProps {
  kind: ExportKind;
  /** The page's filters, as the export's query parameters. */
  query?: object;
  /** Replaces the button's text, on a page with several exports. */
  label?: string;
}

/** A plain button if `kind` has one format. Times are exported in the browser's time zone. */
export function ExportMenu({ kind, query, label }: ExportMenuProps): ReactNode {
  const session = useSession();
  const download = useMutation({
    mutationFn(format: ExportFormat) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const path = formatPath(getExportPath(kind, format), {}, { ...query, timeZone });
      const [date] = toTimestamp(session.getServerTime()).split('T');
      return downloadFile(session.api, path, `${kind}-${date}.${format}`);
    },
    onError: notifyError,
  });
  const formats = EXPORT_FORMATS[kind];
  const buttonProps = {
    variant: 'default',
    leftSection: <Download size={18} aria-hidden />,
    loading: download.isPending,
  };

  if (formats.length === 1) {
    return (
      <Button {...buttonProps} onClick={() => download.mutate(formats[0])}>
        {label ?? `Export ${FORMAT_WORDING[formats[0]].label}`}
      </Button>
    );
  }
  return (
    <Menu position="bottom-end" withinPortal={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button {...buttonProps} rightSection={<ChevronDown size={16} aria-hidden />}>
          {label ?? 'Export'}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {formats.map((format) => (
          <Menu.Item key={format} onClick={() => download.mutate(format)}>
            <Text fw={700}>{FORMAT_WORDING[format].label}</Text>
            <Text size="sm" c="dimmed">
              {FORMAT_WORDING[format].description}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
