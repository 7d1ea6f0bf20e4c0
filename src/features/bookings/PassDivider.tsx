import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { corner, space, stroke } from '../../theme/tokens';
import { Row } from '../../ui/Row';

const DOT_PAIR_COUNT = 4;

/** A ticket's tear line: a notch at each edge, and the app mark's eight dots in the middle. */
export function PassDivider() {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="sm" style={styles.divider}>
      <View style={styles.notch} />
      <View style={styles.line} />
      {Array.from({ length: DOT_PAIR_COUNT }, (_, index) => (
        <Row key={index} gap="hair">
          <View style={styles.dot} />
          <View style={styles.dot} />
        </Row>
      ))}
      <View style={styles.line} />
      <View style={[styles.notch, styles.mirrored]} />
    </Row>
  );
}

const useStyles = themedStyles(({ brass, line, page }) => ({
  // The negative margin makes the notches cover the card's outline.
  divider: { marginHorizontal: -stroke.thin, marginVertical: -space.sm },
  notch: {
    width: space.sm,
    height: space.lg,
    borderWidth: stroke.thin,
    borderLeftWidth: 0,
    borderTopRightRadius: space.sm,
    borderBottomRightRadius: space.sm,
    borderColor: line,
    backgroundColor: page,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  line: { flex: 1, height: stroke.thin, backgroundColor: line },
  dot: { width: space.xs, height: space.xs, borderRadius: corner.round, backgroundColor: brass },
}));
