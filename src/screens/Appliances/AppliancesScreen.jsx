import { useState } from 'react';
import {
  CardList,
  EmptyState,
  Header,
  QueryView,
  Screen,
  SearchField,
} from '../../components';
import { RecordCard } from '../../components/records/RecordCard';
import { ScanButton } from '../../components/scanner/ScanButton';
import { useTheme } from '../../context/ColorSchemeProvider';
import { getDueStatus } from '../../domain/dueDates';
import { joinParts } from '../../domain/text';
import { useSite } from '../../hooks/useSite';
import { useToday } from '../../hooks/useToday';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { applianceEndpoints } from '../../store/endpoints/appliances';

export function AppliancesScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { tw } = useTheme();
  const today = useToday();
  const site = useSite(siteId);
  const [searchText, setSearchText] = useState(route.params.searchText ?? '');
  const appliancesQuery = usePagedQuery(applianceEndpoints.searchAppliances, {
    siteId,
    searchText,
  });
  const emptyState = searchText
    ? {
        icon: 'searchOff',
        title: 'No matching appliances',
        message: 'Try another part of the ID, description or serial.',
      }
    : {
        icon: 'plug',
        title: 'No appliances yet',
        message: 'They are added as you test or import them.',
      };

  function renderAppliance({ item }) {
    return (
      <RecordCard
        record={item}
        subtitle={joinParts(
          !siteId && item.siteName,
          item.locationName ?? 'No location',
          !item.latestTestId && 'never tested',
        )}
        status={getDueStatus(item, today)}
        onPress={() =>
          navigation.navigate('Appliance', { applianceUuid: item.id })
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header title={joinParts('Appliances', site?.name)}>
          <SearchField
            placeholder="Search appliances"
            value={searchText}
            onChangeText={setSearchText}
            suffix={
              <ScanButton
                label="Scan to search"
                iconSize={20}
                onScan={setSearchText}
              />
            }
            style={tw`px-4 pb-3`}
          />
        </Header>
      }
    >
      <QueryView query={appliancesQuery}>
        {({ pages }) => (
          <CardList
            key={pages[0].filterKey}
            data={pages.flatMap(page => page.appliances)}
            renderItem={renderAppliance}
            onEndReached={appliancesQuery.loadNextPage}
            ListEmptyComponent={<EmptyState {...emptyState} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
