import { EmptyState, Header, QueryView, Screen } from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useCurrentSite } from '../../hooks/useSite';
import { customerEndpoints } from '../../store/endpoints/customers';
import { SitePicker } from './SitePicker';

/** Renders `children(site)`, or a screen that asks for the current site. */
export function CurrentSiteGate({ title, children }) {
  const sitesQuery = customerEndpoints.listSites.useQuery();
  const site = useCurrentSite();
  const picker = useDisclosure();
  const updateSettings = useUpdateSettings();

  if (site) {
    return children(site);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={sitesQuery}>
        {sites => (
          <EmptyState
            icon="building"
            title="Where are you testing?"
            message="Each test belongs to a customer’s site."
            actions={[
              {
                label:
                  sites.length > 0
                    ? 'Choose a site'
                    : 'Add a customer and site',
                onPress: picker.open,
              },
            ]}
          />
        )}
      </QueryView>
      {picker.isOpen && (
        <SitePicker
          onSelect={currentSiteId => updateSettings({ currentSiteId })}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
