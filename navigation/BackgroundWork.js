import { useEffect } from 'react';
import { useRecordUsage } from '../common/hooks/useRecordUsage';

/** Runs the app-wide work that belongs to no screen. */
export default function BackgroundWork() {
  const recordUsage = useRecordUsage();

  useEffect(() => {
    recordUsage('appOpened');
  }, [recordUsage]);

  return null;
}
