import {
  ActionSheet,
  Badge,
  Button,
  Card,
  DetailCard,
  Header,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
} from '../../components';
import { SearchableList } from '../../components/layout/SearchableList';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { formatCount } from '../../domain/text';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';

const SEARCH_KEYS = ['name', 'address'];

export function SitesScreen({ navigation, route }) {
  const { customerId } = route.params;
  const { tw } = useTheme();
  const { showDialog } = useNotifications();
  const menu = useDisclosure();
  const sitesQuery = customerEndpoints.listSites.useQuery();
  const customer = useQueryData(customerEndpoints.listCustomers)?.find(
    ({ id }) => id === customerId,
  );
  const currentSiteId = useSetting('currentSiteId');
  const updateSettings = useUpdateSettings();
  const requestDeletion = useDeleteAction(customerEndpoints.deleteCustomer);
  const details = {
    Contact: customer?.contact,
    Phone: customer?.phone,
    Email: customer?.email,
    Address: customer?.address,
  };

  async function deleteCustomer() {
    if (customer.siteCount > 0) {
      await showDialog({
        title: 'Delete the sites first',
        message: `${customer.name} has ${formatCount(
          customer.siteCount,
          'site',
        )}, so it cannot be deleted.`,
        actions: [{ label: 'OK' }],
      });
    } else if (
      await requestDeletion({
        ...customer,
        message: 'Its contact details will be deleted.',
      })
    ) {
      navigation.goBack();
    }
  }

  function renderSite({ id, name, address }) {
    const isCurrent = id === currentSiteId;
    return (
      <Card>
        <ListRow
          icon="building"
          title={name}
          subtitle={address}
          onPress={() => navigation.navigate('Locations', { siteId: id })}
          accessory={
            isCurrent && <Badge icon="check" tone="pass" label="Current" />
          }
          actions={
            !isCurrent && (
              <Button
                variant="link"
                isCompact
                label={'Make\ncurrent'}
                aria-label={`Make current: ${name}`}
                onPress={() => updateSettings({ currentSiteId: id })}
              />
            )
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={customer?.name}
          rightAction={
            <IconButton
              icon="more"
              label="Customer options"
              onPress={menu.open}
            />
          }
        />
      }
      footer={
        <Button
          icon="plus"
          label="Add site"
          onPress={() =>
            navigation.navigate('SiteForm', {
              site: { customerId, name: '', address: '' },
            })
          }
          style={tw`flex-1`}
        />
      }
    >
      <QueryView query={sitesQuery}>
        {sites => (
          <SearchableList
            items={sites.filter(site => site.customerId === customerId)}
            searchKeys={SEARCH_KEYS}
            searchLabel="Search sites"
            header={
              <>
                {Object.values(details).some(Boolean) && (
                  <DetailCard details={details} />
                )}
                <SectionLabel>Sites</SectionLabel>
              </>
            }
            emptyState={{
              icon: 'building',
              title: 'No sites yet',
              message: 'Add each building that you test in for this customer.',
            }}
            renderCard={renderSite}
          />
        )}
      </QueryView>
      {menu.isOpen && (
        <ActionSheet
          title={customer.name}
          actions={[
            {
              icon: 'pencil',
              title: 'Edit customer',
              onPress: () => navigation.navigate('CustomerForm', { customer }),
            },
            {
              icon: 'trash',
              tone: 'fail',
              title: 'Delete customer',
              onPress: deleteCustomer,
            },
          ]}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}
