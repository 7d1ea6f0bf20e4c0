import { type RefObject, useMemo, useRef } from 'react';
import { type ScrollView, View, type ViewProps } from 'react-native';
import { ScrollerContext } from './FieldAnchor';

/** What a scroll view holds, set up so that the fields inside can scroll to themselves. */
export function ScrollContent({
  scroller,
  ...view
}: ViewProps & { scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null> }) {
  const content = useRef<View>(null);
  const around = useMemo(() => ({ scroller, content }), [scroller]);
  return (
    <ScrollerContext value={around}>
      <View ref={content} collapsable={false} {...view} />
    </ScrollerContext>
  );
}
