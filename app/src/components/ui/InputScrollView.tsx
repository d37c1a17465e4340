import { useRef, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { SPACE } from '@theme/metrics';

/** Leaves room for the hint or error below an input. */
const INPUT_CLEARANCE = SPACE.huge;

/** Unlike Android's, an iOS scroll view does not follow the focused input when it shrinks. */
function IosInputScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const offsetRef = useRef(0);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_CLEARANCE - layout.height;
      if (minOffset > offsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={scrollToFocusedInput}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}

const PlatformScrollView = Platform.OS === 'ios' ? IosInputScrollView : ScrollView;

/** With the keyboard open, keeps the focused input visible and passes the first tap to a control. */
export function InputScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  return <PlatformScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
