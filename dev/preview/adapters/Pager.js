import { Children, useRef } from 'react';
import { View } from 'react-native';

const MIN_DRAG_DISTANCE = 30;

/** Touch and trackpad scrolling snap natively. A mouse drag moves one page. */
export default function Pager({ onIndexChange, style, children }) {
  const trackRef = useRef(null);
  const indexRef = useRef(0);
  const dragStartXRef = useRef(0);

  function handleScroll({ currentTarget: track }) {
    const index = Math.round(track.scrollLeft / track.clientWidth);
    if (index === indexRef.current || Number.isNaN(index)) return;
    indexRef.current = index;
    onIndexChange?.(index);
  }

  function handleClickCapture(event) {
    const distance = dragStartXRef.current - event.clientX;
    const isKeyboardClick = event.detail === 0;
    if (isKeyboardClick || Math.abs(distance) < MIN_DRAG_DISTANCE) return;
    event.stopPropagation();
    const track = trackRef.current;
    track.scrollBy({ left: Math.sign(distance) * track.clientWidth, behavior: 'smooth' });
  }

  return (
    <View style={style}>
      <div
        ref={trackRef}
        style={styles.track}
        onScroll={handleScroll}
        onDragStart={(event) => event.preventDefault()}
        onPointerDownCapture={(event) => (dragStartXRef.current = event.clientX)}
        onClickCapture={handleClickCapture}
      >
        {Children.map(children, (child) => (
          <div style={styles.page}>{child}</div>
        ))}
      </div>
    </View>
  );
}

const styles = {
  track: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    overflowX: 'auto',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: { display: 'grid', flex: '0 0 100%', scrollSnapAlign: 'start' },
};
