import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, stroke } from '../theme/tokens';
import { type Action, ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

export interface BlankStateProps {
  icon: GlyphName;
  title: string;
  body?: string;
  action?: Action;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function BlankState({ icon, title, body, action, children }: BlankStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <View style={styles.medallion}>
        <Glyph name={icon} tone="accent" size={size.iconLarge} />
      </View>
      <Words kind="heading" role="heading" aria-level={2} centered>
        {title}
      </Words>
      {body ? (
        <Words tone="soft" centered>
          {body}
        </Words>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ brass, card }) => ({
  blank: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.blurb,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  medallion: {
    width: size.medallion,
    height: size.medallion,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: corner.round,
    borderWidth: stroke.thin,
    borderColor: brass,
    backgroundColor: card,
  },
  action: { maxWidth: '100%', marginTop: space.lg, paddingHorizontal: space.xl },
}));
