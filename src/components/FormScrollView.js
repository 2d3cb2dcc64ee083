import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView } from 'react-native';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { spacing } from '../theme';

const FIELD_MARGIN = spacing.lg;

const TrackFieldContext = createContext(null);

/** The nearest offset that shows the field. Of a field taller than the viewport, its end shows. */
function getVisibleOffset(viewport, { top, height }) {
  const minOffset = top + height + FIELD_MARGIN - viewport.height;
  return Math.max(0, minOffset, Math.min(viewport.offset, top - FIELD_MARGIN));
}

/**
 * Keeps the active field, with its label and error, visible until the user scrolls. On its own, iOS
 * never scrolls to a multiline input, and neither platform scrolls to the text around an input.
 * @param {import('react-native').ScrollViewProps & {ref?: import('react').Ref<ScrollView>}} props
 */
export function FormScrollView({ ref, children, ...scrollViewProps }) {
  const scrollRef = useRef(null);
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current);

  const scrollToField = useCallback(() => {
    fieldRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, top, _w, height) => {
      const viewport = viewportRef.current;
      const y = getVisibleOffset(viewport, { top, height });
      if (viewport.height > 0 && y !== viewport.offset) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  const trackField = useCallback(
    (field) => {
      fieldRef.current = field;
      scrollToField();
      return () => {
        if (fieldRef.current === field) fieldRef.current = null;
      };
    },
    [scrollToField],
  );

  // iOS limits `scrollTo` by the view's current height, which shrinks with the keyboard's animation.
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (isKeyboardVisible) scrollToField();
  }, [isKeyboardVisible, scrollToField]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToField();
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => {
        fieldRef.current = null;
      }}
      {...scrollViewProps}
    >
      <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
    </ScrollView>
  );
}

/**
 * While `isActive`, the nearest `FormScrollView` keeps a view visible, also as the view grows.
 * @param {boolean} isActive
 * @returns {Pick<import('react-native').ViewProps, 'onLayout'> & {ref: import('react').RefObject}}
 *   Props for that view.
 */
export function useFieldTracking(isActive) {
  const trackField = useContext(TrackFieldContext);
  const ref = useRef(null);
  const [height, setHeight] = useState(0);
  useEffect(
    () => (isActive ? trackField?.(ref.current) : undefined),
    [height, isActive, trackField],
  );
  return { ref, onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height) };
}
