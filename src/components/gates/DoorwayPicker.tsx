import {
  findDoorwayByGateNumber,
  type Coordinates,
  type Doorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listDoorwaysByDistance} from '../../model/doorwayOrder';
import {createGate, type Gate} from '../../model/gate';
import {parseGateNumber, searchDoorways} from '../../model/gateSearch';
import {findMosqueAt} from '../../model/geometry';
import {spacing} from '../../utils/theme';
import {AppTextInput} from '../AppTextInput';
import {Banner} from '../Banner';
import {EmptyState} from '../EmptyState';
import {NO_SCROLL_ANCHOR} from '../noScrollAnchor';
import {DoorwayRow} from './DoorwayRow';

/** The placeholder cannot wrap. */
const MAX_SEARCH_FONT_SCALE = 1.15;

interface DoorwayPickerProps {
  mosqueId: MosqueId;
  position: Coordinates | null;
  /** The rows while the query is empty. Defaults to nearest first. */
  initialDoorways?: Doorway[];
  /** Shown above the search field. */
  header?: ReactNode;
  /** Shown below the search field while the query is empty. */
  introduction?: ReactNode;
  /** Shown for a typed number that the map lacks. Defaults to a notice. */
  renderUnmappedNumber?(gateNumber: number): ReactNode;
  onSelect(gate: Gate): void;
}

/** A searchable list of one mosque's doorways. It fills its parent and scrolls. */
export function DoorwayPicker({
  mosqueId,
  position,
  initialDoorways,
  header,
  introduction,
  renderUnmappedNumber,
  onSelect,
}: DoorwayPickerProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const doorways = isSearching
    ? searchDoorways(query, mosqueId)
    : (initialDoorways ?? listDoorwaysByDistance(mosqueId, position));
  const typedNumber = parseGateNumber(query);
  const isUnmapped =
    typedNumber !== null && !findDoorwayByGateNumber(mosqueId, typedNumber);
  const isNearestFirst =
    !isSearching && position !== null && findMosqueAt(position) === mosqueId;

  return (
    <FlashList
      data={doorways}
      keyExtractor={doorway => doorway.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <AppTextInput
            icon="search"
            accessibilityLabel={t('gates.searchLabel')}
            placeholder={t('gates.searchLabel')}
            maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          />
          {!isSearching && introduction}
          {isUnmapped &&
            (renderUnmappedNumber?.(typedNumber) ?? (
              <Banner
                tone="warning"
                message={t('gates.unmappedTryAnother', {number: typedNumber})}
              />
            ))}
          {!isUnmapped && doorways.length === 0 && (
            <EmptyState
              icon="search"
              title={t('gates.noResultsTitle')}
              message={t('gates.noResultsMessage')}
            />
          )}
        </View>
      }
      renderItem={({item: doorway, index}) => (
        <DoorwayRow
          doorway={doorway}
          position={position}
          isHighlighted={isNearestFirst && index === 0}
          onPress={() => onSelect(createGate(doorway, typedNumber))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.md},
  header: {gap: 12, paddingBottom: spacing.md},
});
