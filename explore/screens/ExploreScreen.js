import { CATEGORIES } from '@wendwell/functions/domain/place';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../common/components/IconButton';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { useLastViewport } from '../../places/hooks/useLastViewport';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import AreaEmptyState from '../components/AreaEmptyState';
import ExploreHeader from '../components/ExploreHeader';
import ExploreMap from '../components/ExploreMap';
import ExploreNotices from '../components/ExploreNotices';
import LocationBanner from '../components/LocationBanner';
import MapButtons from '../components/MapButtons';
import PlaceSheet from '../components/PlaceSheet';
import SaveAreaButton from '../components/SaveAreaButton';
import { useAreaList } from '../hooks/useAreaList';
import { useExploreArea } from '../hooks/useExploreArea';
import { useExploreLocate } from '../hooks/useExploreLocate';
import { useExploreTarget } from '../hooks/useExploreTarget';
import { useSheetLayout } from '../hooks/useSheetLayout';
import { getNearestPlacesBounds } from '../services/exploreArea';

export default function ExploreScreen({ navigation, route }) {
  const initialViewport = useLastViewport();

  if (!initialViewport) return null;
  return (
    <Explore
      navigation={navigation}
      params={route.params ?? {}}
      initialViewport={initialViewport}
    />
  );
}

function Explore({ navigation, params, initialViewport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const category = CATEGORIES.includes(params.category) ? params.category : null;
  const allSummaries = usePlaceIndex((index) => index.summaries);
  const summaries = useMemo(
    () =>
      category ? allSummaries.filter((summary) => summary.category === category) : allSummaries,
    [allSummaries, category],
  );

  const mapRef = useRef(null);
  const sheet = useSheetLayout();
  const [stackedPlaceIds, setStackedPlaceIds] = useState(null);

  function showList(placeIds) {
    setStackedPlaceIds(placeIds);
    sheet.showHalf();
  }

  const exploreArea = useExploreArea(mapRef, {
    summaries,
    initialViewport,
    onAreaChosen: () => showList(null),
  });
  const { centerOnUser, isLocating } = useExploreLocate(exploreArea);
  const target = useExploreTarget(params, { showBounds: exploreArea.showBounds, centerOnUser });
  const list = useAreaList(summaries, exploreArea.area, stackedPlaceIds);

  function handleCategoryChange(nextCategory) {
    setStackedPlaceIds(null);
    navigation.setParams({ category: nextCategory });
  }

  function handleShowNearest() {
    exploreArea.showBounds(getNearestPlacesBounds(summaries, exploreArea.area.center));
  }

  const headerAction = stackedPlaceIds ? (
    <IconButton icon="close" label={t('explore.showAll')} onPress={() => showList(null)} />
  ) : (
    list.places.length > 0 && <SaveAreaButton area={exploreArea.visibleArea} />
  );

  return (
    <View style={styles.screen}>
      <ExploreMap
        ref={mapRef}
        initialCamera={initialViewport}
        padding={sheet.mapPadding}
        places={summaries}
        onCameraIdle={exploreArea.handleCameraIdle}
        onStackPress={showList}
        onPress={() => setStackedPlaceIds(null)}
      />
      <ExploreHeader
        category={category}
        onCategoryChange={handleCategoryChange}
        onLayout={sheet.handleHeaderLayout}
      />
      <ExploreNotices
        hasMapMoved={exploreArea.hasMapMoved}
        onSearchArea={exploreArea.searchVisibleArea}
        failureMessage={target.failureMessage}
        onDismissFailure={target.dismissFailure}
      />
      <MapButtons
        bottomInset={sheet.mapPadding.bottom}
        isLocating={isLocating}
        onLocate={centerOnUser}
      />
      <PlaceSheet
        sheet={sheet}
        list={list}
        headerAction={headerAction}
        banner={stackedPlaceIds ? null : <LocationBanner onLocate={centerOnUser} />}
        emptyState={<AreaEmptyState onShowNearest={summaries.length > 0 && handleShowNearest} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
