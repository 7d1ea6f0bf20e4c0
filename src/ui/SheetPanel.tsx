import { type ReactNode, useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  type Text,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { corner, motion, size, space, stroke } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';
import { Words } from './Words';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Slides up as it appears. Reanimated skips this when the device asks for reduced motion. */
function useRise() {
  const offset = useSharedValue<number>(space.xxl);
  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.enterMs }));
  }, [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

function useReaderFocus() {
  const target = useRef<Text>(null);
  useEffect(() => {
    // A browser's dialog moves the focus itself.
    if (Platform.OS === 'web') return;
    const timer = setTimeout(() => {
      if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
    }, motion.enterMs);
    return () => clearTimeout(timer);
  }, []);
  return target;
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const rise = useRise();
  const heading = useReaderFocus();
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
          style={[styles.panel, isTablet ? styles.floating : { paddingBottom: insets.bottom }, rise]}
        >
          <View style={styles.header}>
            <Words ref={heading} kind="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Words>
            <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            ref={scroller}
          >
            <ScrollContent scroller={scroller} style={styles.content}>
              {children}
            </ScrollContent>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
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
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
}));
