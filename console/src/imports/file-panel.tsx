import { Button, FileButton, Group, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ImportKind } from '@safety/core/imports/report';
import { FileUp } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { Panel } from '../ui/panel';

const SHEET_EXTENSIONS = '.csv,.tsv,.txt,.xlsx';

const KIND_DETAILS: Record<ImportKind, { label: string; description: string; extensions: string }> = {
  incidents: {
    label: 'Incidents',
    description:
      'CSV, xlsx or GeoJSON with a date and a position. UCDP, the Aid Worker Security Database and Insecurity Insight are recognized.',
    extensions: `${SHEET_EXTENSIONS},.geojson,.json`,
  },
  people: {
    label: 'People',
    description:
      'CSV or xlsx with email addresses or phone numbers, as from Microsoft 365, Entra, Google Workspace or Okta. Departments become teams.',
    extensions: SHEET_EXTENSIONS,
  },
  places: {
    label: 'Places',
    description:
      'KML, KMZ, GeoJSON, GPX, CSV or xlsx. Points become points of interest, and polygons become geofences.',
    extensions: `${SHEET_EXTENSIONS},.kml,.kmz,.geojson,.json,.gpx`,
  },
  hazards: {
    label: 'Hazards',
    description:
      'USGS earthquake GeoJSON, GDACS RSS, or a CAP alert. Staff near a current hazard are alerted.',
    extensions: '.geojson,.json,.xml,.rss,.atom,.cap',
  },
};

interface FilePanelProps {
  kinds: readonly ImportKind[];
  kind: ImportKind;
  file: File | undefined;
  isDisabled: boolean;
  onKindChange: (kind: string) => void;
  onFileChange: (file: File) => void;
}

export function FilePanel({
  kinds,
  kind,
  file,
  isDisabled,
  onKindChange,
  onFileChange,
}: FilePanelProps): ReactNode {
  const resetInputRef = useRef<() => void>(null);

  function chooseFile(chosenFile: File | null): void {
    if (chosenFile) onFileChange(chosenFile);
    // Lets the user choose the same file again after correcting it.
    resetInputRef.current?.();
  }

  return (
    <Panel title="File">
      <Stack>
        <Radio.Group label="What the file holds" value={kind} onChange={onKindChange}>
          <SimpleGrid cols={{ base: 1, md: 2 }} mt="xs">
            {kinds.map((value) => (
              <Radio
                key={value}
                value={value}
                label={KIND_DETAILS[value].label}
                description={KIND_DETAILS[value].description}
                disabled={isDisabled}
              />
            ))}
          </SimpleGrid>
        </Radio.Group>
        <Group>
          <FileButton accept={KIND_DETAILS[kind].extensions} resetRef={resetInputRef} onChange={chooseFile}>
            {(buttonProps) => (
              <Button
                {...buttonProps}
                variant={file ? 'default' : undefined}
                disabled={isDisabled}
                leftSection={<FileUp size={18} aria-hidden />}
              >
                {file ? 'Choose another file' : 'Choose a file'}
              </Button>
            )}
          </FileButton>
          <Text c={file ? undefined : 'dimmed'} fw={file ? 700 : undefined} maw="100%">
            {file?.name ?? 'You see a preview before anything is saved.'}
          </Text>
        </Group>
      </Stack>
    </Panel>
  );
}
