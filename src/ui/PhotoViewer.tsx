import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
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

/** A separate component, so that it reads the modal's insets and not those of the page behind it. */
function ControlsOverlay({ children }: { children: ReactNode }) {
  return <View style={[styles.controls, useSafeAreaInsets()]}>{children}</View>;
}

/** A full-screen modal with a dark background, open while it is mounted. */
export function PhotoViewer({ photos, startAt = 0, onClose }: PhotoViewerProps) {
  const appearance = usePalette() === PALETTES.highContrast ? 'highContrast' : 'dark';
  const [index, setIndex] = useState(startAt);
  const [zoomed, setZoomed] = useState(false);

  const showPhoto = (nextIndex: number) => {
    if (!photos[nextIndex]) return;
    setIndex(nextIndex);
    setZoomed(false);
  };
  return (
    <FrontLayer label={t('ui.photo.viewer')} onClose={onClose}>
      <ThemeProvider appearance={appearance}>
        <StatusBar style="light" />
        {/* On Android a modal is outside the app's own gesture root. */}
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: PALETTES[appearance].page }]}>
          <Zoomable
            key={index}
            zoomed={zoomed}
            onZoom={setZoomed}
            onSwipe={(step) => showPhoto(index + step)}
          >
            <Picture {...photos[index]} shape="fill" fit="contain" style={styles.fill} />
          </Zoomable>
          <ControlsOverlay>
            <Row spread style={styles.topRow}>
              <IconButton kind="outlined" icon="close" label={t('ui.close')} onPress={onClose} />
              <IconButton
                kind="outlined"
                icon={zoomed ? 'zoom-out' : 'zoom-in'}
                label={t(zoomed ? 'ui.photo.zoomOut' : 'ui.photo.zoomIn')}
                onPress={() => setZoomed(!zoomed)}
              />
            </Row>
            <PhotoPager index={index} total={photos.length} onTurn={showPhoto} />
          </ControlsOverlay>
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
