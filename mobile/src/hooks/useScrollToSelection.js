import {useEffect, useRef, useState} from 'react';

// Leaves part of the previous option visible.
const SCROLL_MARGIN = 64;

/** Scrolls a horizontal ScrollView to its selected option. Each option reports its own layout. */
export function useScrollToSelection(selectedValue) {
  const scrollViewRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[selectedValue] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({x: Math.max(selectedOffset - SCROLL_MARGIN, 0)});
  }, [selectedOffset]);

  function storeLayout(value, {nativeEvent: {layout}}) {
    setOffsetsByValue(offsets => ({...offsets, [value]: layout.x}));
  }

  return {scrollViewRef, storeLayout};
}
