import {useState} from 'react';

/** Spread `scrollViewProps` on a ScrollView. `isOverflowing` is true when its content is taller. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    scrollViewProps: {
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
