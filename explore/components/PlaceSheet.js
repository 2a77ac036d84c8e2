import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import ListSeparator from '../../common/components/ListSeparator';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';
import PlaceRow from '../../places/components/PlaceRow';
import SheetHeader from './SheetHeader';

/** The list over the map. `sheet` is from useSheetLayout and `list` from useAreaList. */
export default function PlaceSheet({ sheet, list, headerAction, banner, emptyState }) {
  const styles = useStyles();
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
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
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
        contentContainerStyle={[styles.content, !hasPlaces && styles.emptyContent]}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={hasPlaces ? banner : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={hasPlaces ? null : banner}
      />
    </BottomSheet>
  );
}

// The library's own background and handle have English accessibility labels.
function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg },
  emptyContent: { gap: spacing.lg, paddingTop: spacing.sm },
}));
