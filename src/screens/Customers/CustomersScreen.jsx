import {
  Card,
  Header,
  IconButton,
  ListRow,
  QueryView,
  Screen,
} from '../../components';
import { SearchableList } from '../../components/layout/SearchableList';
import { formatCount, joinParts } from '../../domain/text';
import { customerEndpoints } from '../../store/endpoints/customers';

const SEARCH_KEYS = ['name', 'contact', 'address'];

export function CustomersScreen({ navigation }) {
  const customersQuery = customerEndpoints.listCustomers.useQuery();
  const addCustomer = () => navigation.navigate('CustomerForm');

  return (
    <Screen
      header={
        <Header
          title="Customers"
          hasMenu
          rightAction={
            <IconButton
              icon="plus"
              label="New customer"
              onPress={addCustomer}
            />
          }
        />
      }
    >
      <QueryView query={customersQuery}>
        {customers => (
          <SearchableList
            items={customers}
            searchKeys={SEARCH_KEYS}
            searchLabel="Search customers"
            emptyState={{
              icon: 'users',
              title: 'No customers yet – add one',
              message:
                'Each test belongs to a customer’s site. Add one, or bring in last year’s records.',
              actions: [
                { label: 'Add customer', icon: 'plus', onPress: addCustomer },
                {
                  label: 'Import a file',
                  icon: 'fileImport',
                  onPress: () => navigation.navigate('Import'),
                },
              ],
            }}
            renderCard={({ id, name, contact, siteCount }) => (
              <Card>
                <ListRow
                  icon="briefcase"
                  title={name}
                  subtitle={joinParts(formatCount(siteCount, 'site'), contact)}
                  onPress={() =>
                    navigation.navigate('Sites', { customerId: id })
                  }
                />
              </Card>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
