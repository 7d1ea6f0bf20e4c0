import { View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import type { MapSurfaceProps } from '../../services/mapSurface';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette } from '../../theme/ThemeProvider';
import { corner, stroke } from '../../theme/tokens';

/** A map set into a page, outlined like a card. */
export function FramedMap({ height, ...map }: Omit<MapSurfaceProps, 'isDark'> & { height: number }) {
  const { MapSurface } = useDevice();
  const { isDark } = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      <MapSurface {...map} isDark={isDark} />
    </View>
  );
}

const useStyles = themedStyles(({ line, tones }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderColor: line,
    backgroundColor: tones.info.fill,
  },
}));
