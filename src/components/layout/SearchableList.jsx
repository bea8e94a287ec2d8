import { useState } from 'react';
import { View } from 'react-native';
import { CardList, EmptyState, SearchField } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';

/** A short list of cards under a fuzzy search field. `header` sits above both. */
export function SearchableList({
  items,
  searchKeys,
  searchLabel,
  header,
  emptyState,
  renderCard,
}) {
  const { tw } = useTheme();
  const [searchText, setSearchText] = useState('');
  const noMatchState = {
    icon: 'searchOff',
    title: 'No matches',
    message: `Nothing is called “${searchText.trim()}”.`,
    actions: [{ label: 'Show all', onPress: () => setSearchText('') }],
  };

  return (
    <CardList
      data={useFuzzySearch(items, searchKeys, searchText)}
      renderItem={({ item }) => (
        <View style={tw`mb-2`}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={
        <View style={tw`mt-1 mb-3 gap-3`}>
          {header}
          {items.length > 0 && (
            <SearchField
              placeholder={searchLabel}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState {...(items.length === 0 ? emptyState : noMatchState)} />
      }
    />
  );
}
