import { MARKER_IMAGES, type MarkerImageName } from '@safety/core/maps/marker-images';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

/** A marker as the map draws it. The text beside it must say what it means. */
export function MarkerImage({ name }: { name: MarkerImageName }): ReactNode {
  const { uri, width, height } = MARKER_IMAGES[name];
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={{ uri }} style={{ width, height }} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: 32, alignItems: 'center' } });
