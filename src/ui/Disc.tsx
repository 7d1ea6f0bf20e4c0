import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, stroke } from '../theme/tokens';
import { Words } from './Words';

/** A number or initials in a tinted circle. */
export function Disc({ text, diameter }: { text: string; diameter: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: diameter, height: diameter }]}>
      <Words kind={diameter > size.bar ? 'title' : 'strong'} tone="info" allowFontScaling={false}>
        {text}
      </Words>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: stroke.thin,
    borderColor: tones.info.line,
    backgroundColor: tones.info.fill,
  },
}));
