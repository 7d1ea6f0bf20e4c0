import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { breakpoint } from '../theme/tokens';

/** True while a header, a field and a footer do not all fit above the keyboard, as on a phone in landscape. */
export function useIsTypingAreaShort(): boolean {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return keyboardHeight > 0 && windowHeight - keyboardHeight < breakpoint.typingAreaHeight;
}
