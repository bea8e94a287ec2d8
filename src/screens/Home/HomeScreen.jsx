import { View } from 'react-native';
import {
  Button,
  Header,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components';
import { ScanButton } from '../../components/scanner/ScanButton';
import { SitePicker } from '../../components/sites/SitePicker';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useCurrentSite } from '../../hooks/useSite';
import { useStartTest } from '../../hooks/useStartTest';
import { customerEndpoints } from '../../store/endpoints/customers';
import { HomeNotices } from './HomeNotices';
import { Shortcuts } from './Shortcuts';
import { SiteCard } from './SiteCard';
import { TodayTiles } from './TodayTiles';
import { WelcomeCard } from './WelcomeCard';

export function HomeScreen() {
  const { tw } = useTheme();
  const sitesQuery = customerEndpoints.listSites.useQuery();
  const site = useCurrentSite();
  const sitePicker = useDisclosure();
  const updateSettings = useUpdateSettings();
  const startTest = useStartTest();

  return (
    <Screen
      header={
        <Header
          title="Plugmark"
          hasMenu
          rightAction={
            <ScanButton
              label="Scan an appliance"
              onScan={scannedId => startTest('QuickTest', { scannedId })}
            />
          }
        />
      }
    >
      <QueryView query={sitesQuery}>
        {sites => (
          <ScrollContent>
            {sites.length === 0 ? (
              <WelcomeCard onAddSite={sitePicker.open} />
            ) : (
              <>
                <SiteCard site={site} onPress={sitePicker.open} />
                <View style={tw`flex-row gap-3`}>
                  <Button
                    icon="plus"
                    label="New Test"
                    onPress={() => startTest('NewTest')}
                    style={tw`flex-1 px-2`}
                  />
                  <Button
                    variant="tonal"
                    icon="zap"
                    label="Quick Test"
                    onPress={() => startTest('QuickTest')}
                    style={tw`flex-1 px-2`}
                  />
                </View>
                <HomeNotices />
                <TodayTiles site={site} />
              </>
            )}
            <Shortcuts />
          </ScrollContent>
        )}
      </QueryView>
      {sitePicker.isOpen && (
        <SitePicker
          value={site?.id}
          onSelect={currentSiteId => updateSettings({ currentSiteId })}
          onClose={sitePicker.close}
        />
      )}
    </Screen>
  );
}
