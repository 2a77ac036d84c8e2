import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMutation } from '@tanstack/react-query';
import ListSeparator from '../../common/components/ListSeparator';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';
import PlaceRow from '../../places/components/PlaceRow';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import SheetHeader from './SheetHeader';

/** The list over the map. `sheet` is from useSheetLayout and `list` from useAreaList. */
export default function PlaceSheet({ sheet, list, headerAction, banner, emptyState }) {
  const styles = useStyles();
  const refresh = useMutation({ mutationFn: usePlaceIndex((index) => index.sync) });
  const hasPlaces = list.places.length > 0;

  return (
    <BottomSheet
      // An accessible container would hide the rows from VoiceOver.
      accessible={false}
      index={sheet.snapIndex}
      snapPoints={sheet.snapPoints}
      onChange={sheet.setSnapIndex}
      topInset={sheet.mapPadding.top}
      enableDynamicSizing={false}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      {hasPlaces && (
        <SheetHeader
          title={list.title}
          subtitle={list.subtitle}
          isExpanded={sheet.isExpanded}
          onToggle={sheet.toggleExpanded}
        >
          {headerAction}
        </SheetHeader>
      )}
      <BottomSheetFlatList
        // A different first place means a different list, which starts at the top.
        key={list.places[0]?.id}
        data={list.places}
        renderItem={({ item }) => <PlaceRow place={item} userPosition={list.origin} />}
        initialNumToRender={7}
        windowSize={5}
        refreshing={refresh.isPending}
        onRefresh={refresh.mutate}
        contentContainerStyle={[styles.content, !hasPlaces && styles.emptyContent]}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={hasPlaces ? banner : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={hasPlaces ? null : banner}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: { width: 40, height: 5, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg },
  emptyContent: { gap: spacing.lg, paddingTop: spacing.sm },
}));
