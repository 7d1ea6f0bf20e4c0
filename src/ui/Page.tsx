import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type RefObject, use, useRef, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTypingAreaShort } from '../hooks/useIsTypingAreaShort';
import { useLayout } from '../hooks/useLayout';
import { themedStyles } from '../theme/themedStyles';
import { size, space, stroke } from '../theme/tokens';
import { usePageChrome } from './pageChrome';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScrollContent } from './ScrollContent';
import { usePullToRefresh } from './usePullToRefresh';

const WIDTHS = { column: size.column, wide: size.page, full: '100%' } as const;

interface PageProps extends PageHeaderProps {
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn off for a list or map, which then fills the page with no padding. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  onRefresh?: () => unknown;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  children?: ReactNode;
}

/** Every screen's frame: safe areas, title, scrolling, the keyboard and the footer. */
export function Page({
  footer,
  scroll = true,
  width = 'column',
  onRefresh,
  scrollRef,
  children,
  ...header
}: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const isTypingAreaShort = useIsTypingAreaShort();
  const { place, aboveTabs } = usePageChrome();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const ownScroller = useRef<KeyboardAwareScrollViewRef>(null);
  const scroller = scrollRef ?? ownScroller;
  const contentRef = useRef<View>(null);

  const bottomInset = aboveTabs ? 0 : insets.bottom;
  const column: ViewStyle = { width: '100%', maxWidth: WIDTHS[width], alignSelf: 'center' };
  const footerBar = footer ? (
    <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, column, { paddingHorizontal: gutter }]}
      >
        {footer}
      </View>
    </View>
  ) : null;
  const clearance = { marginBottom: footer ? 0 : bottomInset };

  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        style={[
          place === 'tabRoot' ? column : styles.ruled,
          place === 'pushed' && styles.bar,
          { paddingTop: insets.top },
        ]}
      >
        <View style={isTypingAreaShort && styles.hidden}>
          <PageHeader {...header} />
        </View>
      </View>
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scroller}
            tabIndex={0}
            // `size.bar` keeps the focused field's error message visible.
            bottomOffset={(footer && !isTypingAreaShort ? footerHeight : 0) + size.bar}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <ScrollContent
              scrollRef={scroller}
              contentRef={contentRef}
              style={[styles.content, column, clearance, { paddingHorizontal: gutter }]}
            >
              {children}
            </ScrollContent>
          </KeyboardAwareScrollView>
          <KeyboardStickyView enabled={!isTypingAreaShort} offset={{ opened: tabBarHeight ?? bottomInset }}>
            {footerBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={[styles.fill, column, clearance]}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card, line, page }) => ({
  page: { flex: 1, backgroundColor: page },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  grow: { flexGrow: 1 },
  ruled: { borderBottomWidth: stroke.thin, borderColor: line },
  bar: { backgroundColor: card },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.lg, paddingBottom: space.xxl },
  footerBar: { borderTopWidth: stroke.thin, borderColor: line, backgroundColor: card },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
