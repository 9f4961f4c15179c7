import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useContentPadding } from '../../../components/Screen';
import { SPACING } from '../../../constants/layout';
import { useLocale } from '../../../hooks/useLocale';
import { buildHistoryItems } from '../historyItems';
import { HistoryRow } from './HistoryRow';

// By default FlashList follows the top row, which scrolls the list when a filter changes.
const NO_POSITION_TRACKING = { disabled: true };

const FIRST_PAINT_ROW_COUNT = 30;

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** `list` comes from `useHistoryList`. */
export function HistoryList({ list, onOpen }) {
  const { format } = useLocale();
  // FlashList lays out every item before it paints, so the first paint gets only the first rows.
  const rows = useDeferredValue(list.rows, list.rows.slice(0, FIRST_PAINT_ROW_COUNT));
  const items = useMemo(() => buildHistoryItems(rows), [rows]);

  function renderItem({ item, index }) {
    if (item.type === 'day') {
      return (
        <AppText
          variant="captionStrong"
          color="secondaryText"
          role="heading"
          style={[styles.dayHeading, index === 0 && styles.firstDayHeading]}
        >
          {format.day(item.row.startTime)}
        </AppText>
      );
    }
    return (
      <HistoryRow
        item={item}
        isSelecting={list.isSelecting}
        isSelected={list.isSelecting && list.selectedIds.has(item.row.id)}
        onPress={list.isSelecting ? list.toggleRow : onOpen}
        onLongPress={list.toggleRow}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  firstDayHeading: { paddingTop: SPACING.xs },
});
