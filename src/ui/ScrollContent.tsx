import { type RefObject, useMemo } from 'react';
import { type ScrollView, View, type ViewProps } from 'react-native';
import { ScrollerContext } from './FieldAnchor';

interface ScrollContentProps extends ViewProps {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  contentRef: RefObject<View | null>;
}

/** The root view of a scroll view's content. It lets the fields inside scroll themselves into view. */
export function ScrollContent({ scrollRef, contentRef, ...viewProps }: ScrollContentProps) {
  const refs = useMemo(() => ({ scroller: scrollRef, content: contentRef }), [scrollRef, contentRef]);
  return (
    <ScrollerContext value={refs}>
      <View ref={contentRef} collapsable={false} {...viewProps} />
    </ScrollerContext>
  );
}
