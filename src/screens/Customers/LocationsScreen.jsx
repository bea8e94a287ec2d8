import {
  Button,
  Card,
  Header,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
} from '../../components';
import { SearchableList } from '../../components/layout/SearchableList';
import { ReportList } from '../../components/records/ReportList';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatCount, joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useSite } from '../../hooks/useSite';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';
import { jobEndpoints } from '../../store/endpoints/jobs';
import { LocationSheet } from './LocationSheet';
import { SiteMenu } from './SiteMenu';

const SEARCH_KEYS = ['name'];

export function LocationsScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { tw } = useTheme();
  const site = useSite(siteId);
  const menu = useDisclosure();
  const locationSheet = useDisclosure();
  const locationsQuery = customerEndpoints.listLocations.useQuery(siteId);
  const contents = useQueryData(customerEndpoints.countSiteContents, siteId);
  const reports = useQueryData(jobEndpoints.listReports, siteId) ?? [];
  const isCurrent = useSetting('currentSiteId') === siteId;
  const updateSettings = useUpdateSettings();

  const overview = (
    <>
      <ListCard>
        <ListRow
          icon="plug"
          title="Appliances"
          subtitle={
            contents &&
            joinParts(
              formatCount(contents.applianceCount, 'appliance'),
              formatCount(contents.testCount, 'test'),
            )
          }
          onPress={() => navigation.navigate('Appliances', { siteId })}
        />
      </ListCard>
      <ReportList reports={reports} />
      <SectionLabel>Locations</SectionLabel>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={site?.name}
          rightAction={
            <IconButton
              icon="more"
              label="Site options"
              disabled={!contents}
              onPress={menu.open}
            />
          }
        />
      }
      footer={
        <>
          <Button
            variant={isCurrent ? 'primary' : 'outline'}
            label="Add location"
            onPress={() => locationSheet.open({ siteId, name: '' })}
            style={tw`flex-1`}
          />
          {!isCurrent && (
            <Button
              label="Make current"
              onPress={() => updateSettings({ currentSiteId: siteId })}
              style={tw`flex-1`}
            />
          )}
        </>
      }
    >
      <QueryView query={locationsQuery}>
        {locations => (
          <SearchableList
            items={locations}
            searchKeys={SEARCH_KEYS}
            searchLabel="Search locations"
            header={overview}
            emptyState={{
              icon: 'mapPin',
              title: 'No locations yet',
              message: 'Add rooms here, or name them as you test.',
            }}
            renderCard={location => (
              <Card>
                <ListRow
                  icon="mapPin"
                  tone="cyan"
                  title={location.name}
                  subtitle={formatCount(location.applianceCount, 'appliance')}
                  onPress={() => locationSheet.open(location)}
                />
              </Card>
            )}
          />
        )}
      </QueryView>
      {menu.isOpen && (
        <SiteMenu site={site} contents={contents} onClose={menu.close} />
      )}
      {locationSheet.isOpen && (
        <LocationSheet
          location={locationSheet.value}
          onClose={locationSheet.close}
        />
      )}
    </Screen>
  );
}
