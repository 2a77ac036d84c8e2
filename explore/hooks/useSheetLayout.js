import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';

const SNAP_INDEX = { collapsed: 0, half: 1, expanded: 2 };
const COLLAPSED_HEIGHT = 69;
const HALF_HEIGHT_RATIO = 0.35;
const ESTIMATED_HEADER_HEIGHT = 150;

/** Holds the place sheet's position, and the padding that it and the header leave the map. */
export function useSheetLayout() {
  const halfHeight = Math.round(useWindowDimensions().height * HALF_HEIGHT_RATIO);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEX.half);
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, halfHeight, '100%'], [halfHeight]);
  const isExpanded = snapIndex === SNAP_INDEX.expanded;

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSnapIndex(SNAP_INDEX.half);
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded]),
  );

  return {
    snapPoints,
    snapIndex,
    setSnapIndex,
    isExpanded,
    mapPadding: {
      top: headerHeight,
      bottom: snapIndex === SNAP_INDEX.collapsed ? COLLAPSED_HEIGHT : halfHeight,
    },
    showHalf: () => setSnapIndex(SNAP_INDEX.half),
    toggleExpanded: () => setSnapIndex(isExpanded ? SNAP_INDEX.half : SNAP_INDEX.expanded),
    handleHeaderLayout: ({ nativeEvent }) =>
      setHeaderHeight(nativeEvent.layout.height || headerHeight),
  };
}
