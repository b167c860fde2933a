import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Room below the focused field for its error, its hint or a button. */
const FIELD_CLEARANCE = 80;

/** A scroll view that brings the focused field into view once the keyboard has shrunk it. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      // A field of another screen or sheet is no descendant of this viewport.
      if (!field || !viewport?.contains(field)) return;
      const fieldBounds = field.getBoundingClientRect();
      const viewportBounds = viewport.getBoundingClientRect();
      const hiddenHeight = fieldBounds.bottom + FIELD_CLEARANCE - viewportBounds.bottom;
      const distance = Math.min(hiddenHeight, fieldBounds.top - viewportBounds.top);
      if (distance > 0) scrollRef.current?.scrollTo({ y: offsetRef.current + distance });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
    />
  );
}
