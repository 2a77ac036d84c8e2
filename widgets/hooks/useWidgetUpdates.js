import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../common/dependencies';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';
import { useUserLocation } from '../../places/hooks/useUserLocation';
import { updateWidgets } from '../services/widgetService';

/** Rewrites the widgets' snapshot when the places or the position change, and on each foreground. */
export function useWidgetUpdates() {
  const dependencies = useDependencies();
  const { data: summaries } = usePlaceSummariesQuery();
  const { position } = useUserLocation();

  useEffect(() => {
    if (!summaries) return undefined;

    function rewriteSnapshot() {
      updateWidgets(dependencies, summaries, position).catch((error) =>
        console.warn('updateWidgets failed:', error),
      );
    }

    rewriteSnapshot();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) rewriteSnapshot();
    });
  }, [dependencies, position, summaries]);
}
