import { useContext, useImperativeHandle, useRef } from 'react';
import { ScrollToViewContext } from '../components/ScreenScrollView';

/**
 * react-hook-form focuses the first invalid field. For a field that is not a text input, this
 * scrolls to the view that holds the returned ref instead.
 */
export function useScrollOnFocus(setFocusTarget) {
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(setFocusTarget, () => ({ focus: () => scrollToView?.(viewRef.current) }));
  return viewRef;
}
