import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n/t';
import { PALETTES } from '../theme/palettes';
import { ThemeProvider, usePalette } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { FrontLayer } from './FrontLayer';
import { IconButton } from './IconButton';
import { PhotoPager } from './PhotoPager';
import { Picture, type Shot } from './Picture';
import { Row } from './Row';
import { Zoomable } from './Zoomable';

interface PhotoViewerProps {
  photos: readonly Shot[];
  startAt?: number;
  onClose: () => void;
}

/** Covers the screen, on a dark ground, for as long as it is mounted. */
export function PhotoViewer({ photos, startAt = 0, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const appearance = usePalette() === PALETTES.highContrast ? 'highContrast' : 'dark';
  const [index, setIndex] = useState(startAt);
  const [zoomed, setZoomed] = useState(false);

  const turn = (next: number) => {
    if (!photos[next]) return;
    setIndex(next);
    setZoomed(false);
  };
  return (
    <FrontLayer label={t('ui.photo.viewer')} onClose={onClose}>
      <ThemeProvider appearance={appearance}>
        <StatusBar style="light" />
        {/* On Android a modal is outside the app's own gesture root. */}
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: PALETTES[appearance].page }]}>
          <Zoomable key={index} zoomed={zoomed} onZoom={setZoomed} onSwipe={(step) => turn(index + step)}>
            <Picture {...photos[index]} shape="fill" fit="contain" style={styles.fill} />
          </Zoomable>
          <View style={[styles.controls, insets]}>
            <Row spread style={styles.topRow}>
              <IconButton kind="outlined" icon="close" label={t('ui.close')} onPress={onClose} />
              <IconButton
                kind="outlined"
                icon={zoomed ? 'zoom-out' : 'zoom-in'}
                label={t(zoomed ? 'ui.photo.zoomOut' : 'ui.photo.zoomIn')}
                onPress={() => setZoomed(!zoomed)}
              />
            </Row>
            <PhotoPager index={index} total={photos.length} onTurn={turn} />
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </FrontLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  topRow: { alignSelf: 'stretch', pointerEvents: 'box-none' },
});
