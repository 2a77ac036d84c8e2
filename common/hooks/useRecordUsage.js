import { useCallback } from 'react';
import { useDependencies } from '../dependencies';
import { recordUsageEvent } from '../services/usageService';

/** Returns `recordUsage(eventName)`, where `eventName` is one of the domain's USAGE_EVENTS. */
export function useRecordUsage() {
  const { webBaseUrl } = useDependencies().config;
  return useCallback((eventName) => recordUsageEvent(webBaseUrl, eventName), [webBaseUrl]);
}
