import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { t } from '../i18n/t';
import { useBadges } from '../store/badges';
import { useMode } from '../store/mode';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, stroke, textGrowth } from '../theme/tokens';
import { CountBubble } from '../ui/CountBubble';
import { Glyph } from '../ui/Glyph';
import { TAB_LIST_PROPS, TAB_ROLE } from '../ui/tabRoles';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { type Tab, tabsOf } from './tabPlan';

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress: () => void }) {
  const styles = useStyles();
  const { largeText } = useLayout();
  const count = useBadges((badges) => badges[tab.mode][tab.name] ?? 0);
  const label = t(`shell.tabs.${tab.name}`);
  const tone = isActive ? 'accent' : 'soft';
  return (
    <Tappable
      role={TAB_ROLE}
      aria-selected={isActive}
      aria-label={count > 0 ? t('ui.withCount', { label, count }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, !largeText && styles.equalWidth]}
    >
      {isActive && <View style={styles.activeLine} />}
      <Glyph name={tab.icon} tone={tone} />
      <CountBubble count={count} style={styles.badge} />
      <Words kind="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={textGrowth.fixed}>
        {label}
      </Words>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const tabs = tabsOf(useMode());
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function open({ name }: Tab): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    const press = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={state.routes[state.index]?.name === tab.name}
            onPress={() => open(tab)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ accent, card, line }) => ({
  bar: { alignItems: 'center', backgroundColor: card, borderTopWidth: stroke.thin, borderColor: line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  // Omitted at large text sizes, where a long label needs more width than a short one.
  equalWidth: { flexBasis: 0 },
  activeLine: {
    position: 'absolute',
    top: 0,
    width: size.iconLarge,
    height: stroke.marker,
    borderBottomLeftRadius: corner.tight,
    borderBottomRightRadius: corner.tight,
    backgroundColor: accent,
  },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
}));
