import { Platform, type Role, type ViewProps } from 'react-native';

// iOS maps the `tab` and `tablist` roles to no trait. VoiceOver says "tab, 2 of 5" for a button in a `tabbar`.

export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
