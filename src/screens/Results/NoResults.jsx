import { useNavigation } from '@react-navigation/native';
import { EmptyState, ScrollContent } from '../../components';
import { useStartTest } from '../../hooks/useStartTest';

export function NoResults({ filter, onClear }) {
  const navigation = useNavigation();
  const startTest = useStartTest();

  return (
    <ScrollContent>
      {Object.values(filter).some(Boolean) ? (
        <EmptyState
          icon="searchOff"
          title="No matching results"
          message="An appliance that has never been tested is listed under appliances."
          actions={[
            { label: 'Clear search and filters', onPress: onClear },
            {
              label: 'Search appliances',
              onPress: () =>
                navigation.navigate('Appliances', {
                  searchText: filter.searchText,
                }),
            },
          ]}
        />
      ) : (
        <EmptyState
          icon="clipboard"
          title="No results yet"
          message="Every test that you save or import is listed here."
          actions={[
            {
              label: 'Start a test',
              icon: 'plus',
              onPress: () => startTest('NewTest'),
            },
          ]}
        />
      )}
    </ScrollContent>
  );
}
