import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../common/dependencies';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import { getSpokenTownNames } from '../services/spokenTowns';

// Keeps the count of towns out of the app's start-up.
const TOWN_UPDATE_DELAY_MS = 3_000;

/** Calls `onLink(url)` for each voice shortcut, and tells the assistant which towns the guide has. */
export function useVoiceShortcuts(onLink) {
  const { shortcuts } = useDependencies();
  const summaries = usePlaceIndex((index) => index.summaries);
  const handleLink = useEffectEvent(onLink);

  useEffect(() => shortcuts.subscribe((url) => handleLink(url)), [shortcuts]);

  useEffect(() => {
    if (summaries.length === 0) return undefined;
    const timerId = setTimeout(
      () => shortcuts.setTownNames(getSpokenTownNames(summaries)),
      TOWN_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [shortcuts, summaries]);
}
