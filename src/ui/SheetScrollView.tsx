import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, type View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { size, space } from '../theme/tokens';
import { ScrollContent } from './ScrollContent';

/** A sheet's scrolling content. The keyboard shortens it, and iOS does not scroll the focused input back into view. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        // `size.bar` keeps the error message visible. An input taller than the viewport shows its first lines.
        const minOffset = Math.min(top, top + height + size.bar - viewport.current.height);
        if (viewport.current.offset < minOffset)
          scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }

  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      style={styles.scrollView}
    >
      <ScrollContent scrollRef={scrollRef} contentRef={contentRef} style={styles.content}>
        {children}
      </ScrollContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.lg },
});
