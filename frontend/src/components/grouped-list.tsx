import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { getRowPosition, GroupedRow } from './row-group';
import type { RowPosition } from './row-group';
import { SectionHeader } from './section';
import type { SectionHeaderProps } from './section';
import { useScrollProps } from './use-scroll-props';
import type { ScrollOptions } from './use-scroll-props';

/** FlashList lays out all of its data on each change, so it gets more only as the user scrolls. */
const INITIAL_ENTRY_LIMIT = 100;
/** FlashList's default on a phone. Stating it makes the preview mount as many rows. */
const DRAW_DISTANCE = 250;

export type ListSection<Item> = {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
};

type ListEntry<Item> =
  | { kind: 'header'; key: string; header?: SectionHeaderProps }
  | { kind: 'row'; key: string; item: Item; position: RowPosition };

type GroupedListProps<Item> = ScrollOptions & {
  sections: readonly ListSection<Item>[];
  /** Must be unique across all sections, so that a row keeps its key when it changes section. */
  getItemKey: (item: Item) => string;
  /** Separates the recycling pools of rows with different layouts. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` when `sections` has no entries. */
  emptyState?: ReactElement;
};

/** Returns the first `entryLimit` headers and rows. */
function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
  entryLimit: number,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { key, header, items } of sections) {
    if (entries.length === entryLimit) break;
    if (header === undefined && items.length === 0) continue;
    entries.push({ kind: 'header', key: `section:${key}`, header });
    items.slice(0, entryLimit - entries.length).forEach((item, index) => {
      const position = getRowPosition(index, items.length);
      entries.push({ kind: 'row', key: getItemKey(item), item, position });
    });
  }
  return entries;
}

/** A virtualized list in which each section is a grouped card. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  getItemType,
  renderItem,
  header,
  footer,
  emptyState,
  ...scrollOptions
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps(scrollOptions);
  const [entryLimit, setEntryLimit] = useState(INITIAL_ENTRY_LIMIT);
  const entries = flattenSections(sections, getItemKey, entryLimit);

  function raiseEntryLimit(): void {
    if (entries.length === entryLimit) setEntryLimit(entryLimit * 2);
  }

  function renderEntry({
    item: entry,
    index,
  }: {
    item: ListEntry<Item>;
    index: number;
  }): ReactElement {
    if (entry.kind === 'row') {
      return (
        <GroupedRow position={entry.position}>
          {renderItem(entry.item)}
        </GroupedRow>
      );
    }
    if (entry.header) {
      return <SectionHeader {...entry.header} />;
    }
    return (
      <View
        style={index === 0 && !header ? styles.topGap : styles.sectionGap}
      />
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) =>
        entry.kind === 'row' ? (getItemType?.(entry.item) ?? 'row') : 'header'
      }
      drawDistance={DRAW_DISTANCE}
      onEndReached={raiseEntryLimit}
      onEndReachedThreshold={3}
      // With position maintenance, a row inserted at the top would land above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      ListEmptyComponent={emptyState}
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  topGap: { height: spacing.xxs },
  sectionGap: { height: spacing.md },
}));
