import {useRef} from 'react';
import {ScrollView, TextInput} from 'react-native';

// Room below the input for its hint or error.
const REVEAL_MARGIN = 40;

/** A ScrollView that keeps the focused input visible when the keyboard reduces its height. */
export function FormScrollView({onLayout, ...scrollViewProps}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function storeScrollOffset(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  function revealFocusedInput(event) {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();

    // measureLayout does not call back for an input outside this scroll view.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current.scrollTo({y: minOffset});
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onScroll={storeScrollOffset}
      onLayout={event => {
        revealFocusedInput(event);
        onLayout?.(event);
      }}
      {...scrollViewProps}
    />
  );
}
