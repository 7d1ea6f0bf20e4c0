import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, type Text, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTypingAreaShort } from '../hooks/useIsTypingAreaShort';
import { useLayout } from '../hooks/useLayout';
import { t } from '../i18n/t';
import { moveScreenReaderFocus } from '../lib/screenReader';
import { themedStyles } from '../theme/themedStyles';
import { corner, motion, size, space, stroke, textGrowth } from '../theme/tokens';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Words } from './Words';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Reanimated skips the animation when reduced motion is on. */
function useSlideInStyle() {
  const offset = useSharedValue<number>(space.xxl);
  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.enterMs }));
  }, [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const isTypingAreaShort = useIsTypingAreaShort();
  const slideInStyle = useSlideInStyle();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => moveScreenReaderFocus(titleRef.current), motion.enterMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
      <View
        style={[
          styles.stage,
          { paddingTop: insets.top + space.lg },
          isTablet && [styles.centered, { paddingBottom: insets.bottom + space.lg }],
        ]}
      >
        <Animated.View
          style={[styles.panel, isTablet ? styles.floating : { paddingBottom: insets.bottom }, slideInStyle]}
        >
          <View style={[styles.header, isTypingAreaShort && styles.hidden]}>
            <Words
              ref={titleRef}
              kind="heading"
              role="heading"
              aria-level={2}
              maxFontSizeMultiplier={textGrowth.large}
              style={styles.title}
            >
              {title}
            </Words>
            <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
          </View>
          <SheetScrollView>{children}</SheetScrollView>
          {footer ? <View style={[styles.footer, isTypingAreaShort && styles.hidden]}>{footer}</View> : null}
        </Animated.View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ card, line, scrim }) => ({
  scrim: { flex: 1, backgroundColor: scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderTopWidth: stroke.thin,
    borderColor: line,
    backgroundColor: card,
  },
  floating: { maxWidth: size.sheet, borderRadius: corner.sheet, borderWidth: stroke.thin },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  title: { flex: 1, alignSelf: 'center', paddingVertical: space.sm },
  hidden: { display: 'none' },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
}));
