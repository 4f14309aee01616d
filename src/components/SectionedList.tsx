import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import type { Action } from './Button';
import { ListCell } from './ListGroup';
import { SearchField, type SearchFieldProps } from './SearchField';
import { SectionHeader } from './SectionHeader';
import { useScrollProps, type ScrollOptions } from './useScrollProps';

export interface ListSection<Item> {
  key: string;
  title?: string;
  action?: Action;
  data: readonly Item[];
}

interface SectionedListProps<Item> extends ScrollOptions {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` joins each section's items into one card; `cards` spaces items that are cards. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, above `search` and `filters`. */
  header?: ReactNode;
  /** Shows a search field. The caller filters `sections`. */
  search?: SearchFieldProps;
  filters?: ReactNode;
  /** Shown when no section has items. */
  empty?: ReactElement | null;
  footer?: ReactElement | null;
  /** How many items the first frame renders. Lower it for tall items or a tall header. */
  initialItemCount?: number;
}

function truncateSections<Item>(
  sections: readonly ListSection<Item>[],
  maxItemCount: number,
): ListSection<Item>[] {
  let remainingCount = maxItemCount;
  return sections.map(section => {
    const data = section.data.slice(0, remainingCount);
    remainingCount -= data.length;
    return { ...section, data };
  });
}

/** The app's virtualized list. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderItem,
  layout = 'rows',
  header,
  search,
  filters,
  empty,
  footer,
  initialItemCount = 10,
  ...scrollOptions
}: SectionedListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(scrollOptions);
  // A keystroke first renders one screenful of matches, not the list's whole window of rows.
  const isSearchChanging = useDeferredValue(search?.value) !== search?.value;
  const renderedSections = isSearchChanging
    ? truncateSections(sections, initialItemCount)
    : sections;
  return (
    <SectionList<Item, ListSection<Item>>
      {...scrollProps}
      sections={renderedSections.filter(section => section.data.length > 0)}
      keyExtractor={getItemKey}
      initialNumToRender={initialItemCount}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        header || search || filters ? (
          <View style={styles.header}>
            {header}
            {search && <SearchField {...search} />}
            {filters}
          </View>
        ) : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <View style={styles.spaced}>
            <SectionHeader title={section.title} action={section.action} />
          </View>
        ) : null
      }
      renderItem={({ item, index, section }) => {
        if (layout === 'cards') {
          return <View style={styles.spaced}>{renderItem(item)}</View>;
        }
        const isLast = index === section.data.length - 1;
        return (
          <View style={isLast && styles.spaced}>
            <ListCell isFirst={index === 0} isLast={isLast}>
              {renderItem(item)}
            </ListCell>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
});
