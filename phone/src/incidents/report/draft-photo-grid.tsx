import type { DraftPhoto } from '@safety/client/incidents/drafts';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDevice } from '../../shell/hooks';
import { Icon } from '../../ui/icon';
import { useTranslate } from '../../ui/locale';
import { CORNER_RADIUS, createStyles, PRESSED_STYLE, SPACING, TOUCH_TARGET } from '../../ui/theme';
import { messages } from '../messages';
import { PhotoCell, PhotoGrid } from '../photo-grid';
import { reportMessages } from './messages';

interface DraftPhotoGridProps {
  photos: DraftPhoto[];
  onRemove: (photo: DraftPhoto) => void;
}

export function DraftPhotoGrid({ photos, onRemove }: DraftPhotoGridProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { PhotoView } = useDevice();
  return (
    <PhotoGrid>
      {photos.map((photo, index) => (
        <PhotoCell key={photo.id}>
          <PhotoView
            uri={photo.uri}
            fit="cover"
            accessibilityLabel={t(messages.photoPosition, { position: index + 1, count: photos.length })}
            style={StyleSheet.absoluteFill}
          />
          <Pressable
            role="button"
            aria-label={t(reportMessages.removePhoto, { position: index + 1 })}
            onPress={() => onRemove(photo)}
            style={({ pressed }) => [styles.removeButton, pressed && PRESSED_STYLE]}
          >
            <View style={styles.removeIcon}>
              <Icon icon={X} size={16} />
            </View>
          </Pressable>
        </PhotoCell>
      ))}
    </PhotoGrid>
  );
}

const useStyles = createStyles(({ colors }) => ({
  removeButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, backgroundColor: colors.panel, borderRadius: CORNER_RADIUS },
}));
