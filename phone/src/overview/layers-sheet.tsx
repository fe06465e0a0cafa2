import { MAP_COPYRIGHT_URL } from '@safety/core/maps/map-style';
import { xor } from 'es-toolkit';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { layerLabels } from '../maps/messages';
import { useDevice } from '../shell/hooks';
import { Button } from '../ui/button';
import { SwitchRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { MapLegend } from './map-legend';
import { messages } from './messages';

const LAYER_NAMES = ['incidents', 'pois', 'assemblyPoints', 'geofences'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

interface LayersSheetProps {
  hiddenLayers: LayerName[];
  onChange: (hiddenLayers: LayerName[]) => void;
  onClose: () => void;
}

export function LayersSheet({ hiddenLayers, onChange, onClose }: LayersSheetProps): ReactNode {
  const t = useTranslate();
  const { externalApps } = useDevice();
  return (
    <Sheet isOpen title={t(messages.layersAndLegend)} onClose={onClose}>
      <Section title={t(messages.layers)}>
        <RowGroup>
          {LAYER_NAMES.map((name) => (
            <SwitchRow
              key={name}
              title={t(layerLabels[name])}
              isChecked={!hiddenLayers.includes(name)}
              onChange={() => onChange(xor(hiddenLayers, [name]))}
            />
          ))}
        </RowGroup>
      </Section>
      <MapLegend />
      <Section title={t(messages.mapData)}>
        <Text variant="small" color="secondary">
          {t(messages.credits)}
        </Text>
        <Button
          variant="outline"
          icon={ExternalLink}
          label={t(messages.copyright)}
          onPress={() => void externalApps.openUrl(MAP_COPYRIGHT_URL)}
        />
      </Section>
    </Sheet>
  );
}
