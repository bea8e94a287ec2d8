import { useState } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { isSameText } from '../../domain/text';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { SearchField } from '../forms/SearchField';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

const SEARCH_KEYS = ['label', 'subtitle'];
const MAX_UNSEARCHED_OPTION_COUNT = 8;

/**
 * Picks one of `options`: `{ value, label, subtitle }`. `clearLabel` adds a row
 * that selects null. With `allowsFreeText`, the search text can be the value.
 */
function OptionList({
  options,
  value,
  allowsFreeText = false,
  clearLabel,
  emptyMessage = 'Nothing to choose from.',
  onSelect,
  onClose,
}) {
  const { tw } = useTheme();
  const [searchText, setSearchText] = useState('');
  const typedText = searchText.trim();
  const exactMatch = options.find(({ label }) => isSameText(label, typedText));
  const hasSearch =
    allowsFreeText || options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const rows = [
    clearLabel && value && !typedText && { value: null, label: clearLabel },
    allowsFreeText &&
      typedText &&
      !exactMatch && { value: typedText, label: `Use “${typedText}”` },
    ...useFuzzySearch(options, SEARCH_KEYS, searchText),
  ].filter(Boolean);

  function selectValue(selectedValue) {
    onClose();
    return onSelect(selectedValue);
  }

  function renderOption({ item }) {
    const isSelected = item.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={item.label}
        titleVariant={isSelected ? 'button' : 'input'}
        subtitle={item.subtitle}
        accessory={isSelected && <Icon name="check" color="accent" />}
        onPress={() => selectValue(item.value)}
        style={isSelected && tw`rounded-xl bg-accentTint`}
      />
    );
  }

  return (
    <>
      {hasSearch && (
        <SearchField
          placeholder={allowsFreeText ? 'Search or type a new one' : 'Search'}
          autoCapitalize="sentences"
          returnKeyType="done"
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() =>
            typedText &&
            rows.length > 0 &&
            selectValue((exactMatch ?? rows[0]).value)
          }
          style={tw`mx-4 mb-2`}
        />
      )}
      <FlatList
        data={rows}
        keyExtractor={option => `${option.value}:${option.label}`}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" style={tw`p-6 text-center`}>
            {typedText ? 'No matches.' : emptyMessage}
          </Text>
        }
        style={hasSearch && tw`h-96`}
        contentContainerStyle={tw`px-2 pb-3`}
      />
    </>
  );
}

export function PickerSheet({ title, footer, ...props }) {
  return (
    <BottomSheet
      hasOwnScroll
      title={title}
      footer={footer}
      onClose={props.onClose}
    >
      <OptionList {...props} />
    </BottomSheet>
  );
}
