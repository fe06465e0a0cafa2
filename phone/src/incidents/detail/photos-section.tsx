import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { useUploadFraction } from '@safety/client/react/session-hooks';
import type { Incident } from '@safety/core/incidents/records';
import { formatRefusal } from '@safety/core/problem';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslate } from '../../ui/locale';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStyles, PRESSED_STYLE, SPACING } from '../../ui/theme';
import { messages } from '../messages';
import { PhotoCell, PhotoGrid } from '../photo-grid';
import { StorageFullBanner } from '../storage-full-notice';
import { detailMessages } from './messages';
import { PhotoImage } from './photo-image';
import { PhotoViewer } from './photo-viewer';
import { useIncidentPhotos } from './use-incident-photos';

export function PhotosSection({ incident }: { incident: Incident }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const photos = useIncidentPhotos(incident);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Section title={t(messages.photos)}>
      {photos.some(({ entry }) => entry) && <StorageFullBanner />}
      <PhotoGrid>
        {photos.map((photo, index) => {
          const label = t(messages.photoPosition, { position: index + 1, count: photos.length });
          return (
            <PhotoCell
              key={photo.uris.full}
              caption={photo.entry && <UploadStatus entry={photo.entry} label={label} />}
            >
              <Pressable
                role="button"
                aria-label={label}
                onPress={() => setViewedIndex(index)}
                style={({ pressed }) => [styles.thumbnail, pressed && PRESSED_STYLE]}
              >
                <PhotoImage photo={photo} size="thumbnail" label={label} />
              </Pressable>
            </PhotoCell>
          );
        })}
      </PhotoGrid>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}

function UploadStatus({ entry, label }: { entry: OutboxEntry; label: string }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const fraction = useUploadFraction(entry);
  const percent = fraction === null ? null : Math.round(fraction * 100);
  if (entry.state === 'refused') {
    return (
      <Text variant="small" color="danger">
        {formatRefusal(entry.problem, t)}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
    >
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${percent ?? 0}%` }]} />
      </View>
      <Text variant="small" color="secondary">
        {percent === null ? t(detailMessages.photoWaiting) : t(detailMessages.photoProgress, { percent })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { flex: 1 },
  track: { height: SPACING.xs, marginBottom: 2, backgroundColor: colors.divider },
  progress: { flex: 1, backgroundColor: colors.tones.accent.main },
}));
