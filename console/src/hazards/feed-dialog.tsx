import { Button, Group, MultiSelect, NativeSelect, Radio, Stack, Text, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { COUNTRY_CODES } from '@safety/core/geography/countries';
import {
  feedInputSchema,
  hazardEndpoints,
  OFFSHORE_RANGE_KM,
  type FeedInput,
  type HazardFeed,
} from '@safety/core/hazards/endpoints';
import { Problem } from '@safety/core/problem';
import { useState, type ReactNode } from 'react';
import { formatCountryValue } from '../incidents/incident-labels';
import { SEVERITY_OPTIONS } from '../incidents/incident-options';
import { FormDialog } from '../ui/form';
import { getPickerProps } from '../ui/picker-props';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

const PRESETS = [
  {
    name: 'USGS earthquakes',
    url: 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/all_day.geojson',
  },
  { name: 'GDACS disasters', url: 'https://www.gdacs.org/xml/rss.xml' },
];
const DEFAULT_MIN_SEVERITY = 2;
const COUNTRIES = COUNTRY_CODES.map((id) => ({ id }));

interface FeedDialogProps extends EditorProps {
  /** Undefined for a new subscription. */
  feed: HazardFeed | undefined;
}

export function FeedDialog({ id, feed: listedFeed, onClose }: FeedDialogProps): ReactNode {
  const { api } = useSession();
  const [feed] = useState(listedFeed);

  /** The feed as it is stored now, with only the edited fields of `input`. */
  async function mergeEdits(original: HazardFeed, input: FeedInput): Promise<FeedInput> {
    const latest = (await api.callEndpoint(hazardEndpoints.listFeeds)).items.find((item) => item.id === id);
    if (!latest) throw new Problem('not_found', 'Someone has unsubscribed from this feed.');
    return feedInputSchema.parse({ ...latest, ...pickEditedFields(original, input) });
  }

  const form = useSchemaForm({
    schema: feedInputSchema,
    initialValues: {
      name: feed?.name ?? '',
      url: '',
      minSeverity: String(feed?.minSeverity ?? DEFAULT_MIN_SEVERITY),
      countryCodes: feed?.countryCodes ?? [],
      autoVerify: String(feed?.autoVerify ?? true),
    },
    toInput: (values) => ({
      ...values,
      url: feed && values.url.trim() === '' ? undefined : values.url,
      minSeverity: Number(values.minSeverity),
      autoVerify: values.autoVerify === 'true',
    }),
    async submit(input) {
      const body = feed ? await mergeEdits(feed, input) : input;
      return api.callEndpoint(hazardEndpoints.saveFeed, { params: { id }, body });
    },
    onSuccess: onClose,
  });
  const { getInputProps, setValues } = form.fields;

  return (
    <FormDialog
      title={feed ? `Edit ${feed.name}` : 'Subscribe to a feed'}
      form={form}
      submitLabel={feed ? 'Save' : 'Subscribe'}
      onClose={onClose}
    >
      {!feed && (
        <Group gap="xs">
          <Text size="sm" c="dimmed">
            Fill in for
          </Text>
          {PRESETS.map((preset) => (
            <Button key={preset.url} variant="default" onClick={() => setValues(preset)}>
              {preset.name}
            </Button>
          ))}
        </Group>
      )}
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      <TextInput
        label="Address"
        description={
          feed
            ? 'Leave it empty to keep the current address.'
            : 'USGS GeoJSON, GDACS RSS, or the CAP feed of a weather or civil protection agency.'
        }
        type="url"
        placeholder={feed?.displayUrl ?? 'https://'}
        autoComplete="off"
        {...getInputProps('url')}
      />
      <NativeSelect
        label="Least severity"
        description="An earthquake of magnitude 4 has severity 2, and each magnitude above adds one."
        data={SEVERITY_OPTIONS}
        {...getInputProps('minSeverity')}
      />
      <MultiSelect
        label="Countries"
        description={`None means the whole world. Each includes the sea within ${OFFSHORE_RANGE_KM} km. If people work near a border, add the neighbour.`}
        {...getPickerProps(COUNTRIES, (country) => formatCountryValue(country.id))}
        {...getInputProps('countryCodes')}
      />
      <Radio.Group label="New hazards" {...getInputProps('autoVerify')}>
        <Stack gap="sm" my="xs">
          <Radio
            value="true"
            label="Verify at once"
            description="They go on the map, and people nearby are alerted."
          />
          <Radio
            value="false"
            label="Send to review"
            description="People nearby are alerted only after a manager verifies them."
          />
        </Stack>
      </Radio.Group>
    </FormDialog>
  );
}
