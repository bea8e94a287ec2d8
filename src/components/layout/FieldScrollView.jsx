import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

// Room for what appears under a focused field: its error, or the comparator keys.
const CLEARANCE_BELOW_FIELD = 68;

/** Provides `revealField(view)`, which a field calls on focus, and with null on blur. */
export const RevealFieldContext = createContext(null);

/** A ScrollView that keeps the focused field in view as the keyboard shrinks it. */
export function FieldScrollView({ ref, children, ...props }) {
  const scrollRef = useRef(null);
  const viewport = useRef({ offset: 0, height: 0, focusedField: null }).current;
  useImperativeHandle(ref, () => scrollRef.current);

  const revealField = useCallback(
    field => {
      viewport.focusedField = field;
      const contentView = scrollRef.current?.getInnerViewRef();
      if (field && contentView && viewport.height > 0) {
        field.measureLayout(contentView, (x, y, width, height) => {
          const minOffset = Math.min(
            y,
            y + height + CLEARANCE_BELOW_FIELD - viewport.height,
          );
          if (minOffset > viewport.offset) {
            scrollRef.current?.scrollTo({ y: minOffset });
          }
        });
      }
    },
    [viewport],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.height = nativeEvent.layout.height;
        revealField(viewport.focusedField);
      }}
      {...props}
    >
      <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
    </ScrollView>
  );
}
