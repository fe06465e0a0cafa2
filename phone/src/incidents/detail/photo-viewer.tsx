import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useIsFocused } from '@react-navigation/native';
import { PALETTES } from '@safety/core/palette';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Header } from '../../ui/header';
import { useTranslate } from '../../ui/locale';
import { IsScreenLockedContext } from '../../ui/screen-lock';
import { SPACING, useTheme } from '../../ui/theme';
import { DarkThemeScope } from '../../ui/theme-provider';
import { messages } from '../messages';
import { detailMessages } from './messages';
import { PhotoImage } from './photo-image';
import type { IncidentPhoto } from './use-incident-photos';

const MAX_ZOOM = 4;

interface PhotoViewerProps {
  photos: IncidentPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, index, onIndexChange, onClose }: PhotoViewerProps): ReactNode {
  const t = useTranslate();
  const { direction } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const isScreenLocked = use(IsScreenLockedContext);
  const photo = photos[index];
  const label = t(messages.photoPosition, { position: index + 1, count: photos.length });
  // A modal would cover the screen that a tapped notification opens, and the app's lock.
  if (!photo || !isScreenFocused || isScreenLocked) return null;
  return (
    <Modal
      aria-label={t(messages.photos)}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <DarkThemeScope>
        <View style={[styles.viewer, { direction, paddingBottom: bottom }]}>
          <Header title={label} onBack={onClose} />
          <ReactNativeZoomableView
            key={photo.uris.full}
            minZoom={1}
            maxZoom={MAX_ZOOM}
            zoomStep={1}
            visualTouchFeedbackEnabled={false}
          >
            <PhotoImage photo={photo} size="full" label={label} />
          </ReactNativeZoomableView>
          {photos.length > 1 && (
            <View style={styles.controls}>
              <IconButton
                variant="outline"
                icon={ChevronLeft}
                isDirectional
                label={t(detailMessages.previousPhoto)}
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
              />
              <IconButton
                variant="outline"
                icon={ChevronRight}
                isDirectional
                label={t(detailMessages.nextPhoto)}
                isDisabled={index === photos.length - 1}
                onPress={() => onIndexChange(index + 1)}
              />
            </View>
          )}
        </View>
      </DarkThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: PALETTES.dark.ground },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
});
