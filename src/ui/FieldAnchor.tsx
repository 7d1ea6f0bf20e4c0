import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { type ScrollView, View } from 'react-native';
import { space } from '../theme/tokens';

export interface Focusable {
  focus: () => void;
}

/** The page or sheet that a field scrolls in. */
export const ScrollerContext = createContext<
  { scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>; content: RefObject<View | null> } | undefined
>(undefined);

/** A form focuses its first wrong field. One that takes no cursor answers by scrolling into view. */
export function FieldAnchor({ ref, children }: { ref?: Ref<Focusable>; children: ReactNode }) {
  const around = use(ScrollerContext);
  const field = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      if (!around?.content.current) return;
      field.current?.measureLayout(around.content.current, (_left, top) =>
        around.scroller.current?.scrollTo({ y: Math.max(top - space.lg, 0), animated: false }),
      );
    },
  }));
  return (
    <View ref={field} collapsable={false} style={{ gap: space.sm }}>
      {children}
    </View>
  );
}
