import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '../../common/dependencies';
import { SavedThumbnailsContext } from '../../common/photos/Photo';
import { OfflineAreasContext } from '../hooks/useOfflineAreas';
import { createOfflineAreaStore } from '../services/offlineAreaStore';

export default function OfflineAreasProvider({ children }) {
  const dependencies = useDependencies();
  const store = useMemo(() => createOfflineAreaStore(dependencies), [dependencies]);
  const thumbnailUris = useStore(store, (state) => state.thumbnailUris);

  return (
    <OfflineAreasContext value={store}>
      <SavedThumbnailsContext value={thumbnailUris}>{children}</SavedThumbnailsContext>
    </OfflineAreasContext>
  );
}
