import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { OptionRow } from './OptionRow';
import { SearchField, type SearchFieldProps } from './SearchField';
import type { Option, OptionValue } from './options';

interface OptionSheetProps<Value extends OptionValue> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Shows a search field. The caller filters `options`. */
  search?: SearchFieldProps;
  /** Shown when there are no options. */
  empty?: ReactElement;
  /** Called after `onClose` when an option is pressed. */
  onSelect(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value extends OptionValue>({
  isVisible,
  title,
  options,
  value,
  search,
  empty,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <BottomSheet isVisible={isVisible} title={title} isScrollable={false} onClose={onClose}>
      {search && (
        <View style={styles.search}>
          <SearchField {...search} />
        </View>
      )}
      <FlatList
        data={options}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        // A searchable sheet stays at full height, so that typing does not move the field.
        style={search && { height }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={empty}
        renderItem={({ item: option, index }) => (
          <>
            {index > 0 && <Divider isInset />}
            <OptionRow
              option={option}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          </>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingBottom: SPACING.md },
});
