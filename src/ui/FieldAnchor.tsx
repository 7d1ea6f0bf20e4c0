import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { type ScrollView, type Text, View } from 'react-native';
import { moveScreenReaderFocus } from '../lib/screenReader';
import { space } from '../theme/tokens';

export interface Focusable {
  focus: () => void;
}

/** The page or sheet that a field scrolls in. */
export const ScrollerContext = createContext<
  { scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>; content: RefObject<View | null> } | undefined
>(undefined);

interface FieldAnchorProps {
  ref?: Ref<Focusable>;
  /** The text that takes the screen reader's focus. */
  labelRef?: RefObject<Text | null>;
  children: ReactNode;
}

/** Implements `focus` for a field without a text input, by scrolling it into view. */
export function FieldAnchor({ ref, labelRef, children }: FieldAnchorProps) {
  const scrollContext = use(ScrollerContext);
  const fieldRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      moveScreenReaderFocus(labelRef?.current);
      if (!scrollContext?.content.current) return;
      fieldRef.current?.measureLayout(scrollContext.content.current, (_left, top) =>
        scrollContext.scroller.current?.scrollTo({ y: Math.max(top - space.lg, 0), animated: false }),
      );
    },
  }));
  return (
    <View ref={fieldRef} collapsable={false} style={{ gap: space.sm }}>
      {children}
    </View>
  );
}
