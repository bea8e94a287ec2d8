import { useState } from 'react';
import { View } from 'react-native';
import {
  Header,
  IconButton,
  QueryView,
  Screen,
  SearchField,
} from '../../components';
import { ScanButton } from '../../components/scanner/ScanButton';
import { CsvExport } from '../../components/transfer/CsvExport';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { resultEndpoints } from '../../store/endpoints/results';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';

/** Returns the filter and its setter. A `requestedFilter` from another screen replaces it. */
function useFilter(requestedFilter) {
  const [state, setState] = useState({
    requestedFilter,
    filter: requestedFilter ?? {},
  });
  const isSuperseded = requestedFilter !== state.requestedFilter;
  return [
    isSuperseded ? requestedFilter ?? {} : state.filter,
    filter => setState({ requestedFilter, filter }),
  ];
}

export function ResultsScreen({ route }) {
  const { tw } = useTheme();
  const [filter, setFilter] = useFilter(route.params?.filter);
  const filterSheet = useDisclosure();
  const csvExport = useDisclosure();
  const resultsQuery = usePagedQuery(resultEndpoints.searchTests, filter);
  const hasResults = resultsQuery.data?.pages[0].tests.length > 0;
  const updateFilter = changes => setFilter({ ...filter, ...changes });
  const setSearchText = searchText => updateFilter({ searchText });

  return (
    <Screen
      header={
        <Header
          title="Results"
          hasMenu
          rightAction={
            <IconButton
              icon="share"
              label="Export CSV"
              disabled={!hasResults}
              onPress={csvExport.open}
            />
          }
        >
          <View style={tw`gap-2.5 px-4 pb-3`}>
            <SearchField
              placeholder="ID, description or serial"
              value={filter.searchText ?? ''}
              onChangeText={setSearchText}
              suffix={
                <ScanButton
                  label="Scan to search"
                  iconSize={20}
                  onScan={setSearchText}
                />
              }
            />
            <FilterChips
              filter={filter}
              onChange={updateFilter}
              onOpenFilters={filterSheet.open}
            />
          </View>
        </Header>
      }
    >
      <QueryView query={resultsQuery}>
        {({ pages }) =>
          hasResults ? (
            <ResultList
              // A new filter starts at the top, with only the first rows rendered.
              key={pages[0].filterKey}
              pages={pages}
              onEndReached={resultsQuery.loadNextPage}
            />
          ) : (
            <NoResults filter={filter} onClear={() => setFilter({})} />
          )
        }
      </QueryView>
      {filterSheet.isOpen && (
        <FilterSheet
          filter={filter}
          onChange={updateFilter}
          onClose={filterSheet.close}
        />
      )}
      {csvExport.isOpen && (
        <CsvExport filter={filter} onClose={csvExport.close} />
      )}
    </Screen>
  );
}
