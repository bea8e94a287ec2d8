import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Card, Icon, IconTile, Text, Touchable } from '../../components';
import {
  formatVisitProgress,
  VisitProgressBar,
} from '../../components/sites/VisitProgressBar';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useSetting } from '../../hooks/useSettings';
import { useVisitProgress } from './useVisitProgress';

const NO_PROGRESS = { doneCount: 0, toDoCount: 0, failedCount: 0 };
const TESTER_BADGES = {
  unpaired: { icon: 'bluetooth', tone: 'neutral', label: 'No tester' },
  disconnected: {
    icon: 'bluetoothOff',
    tone: 'warning',
    label: 'Tester offline',
  },
  connecting: { icon: 'bluetooth', tone: 'accent', label: 'Connecting…' },
  connected: { icon: 'bluetooth', tone: 'pass', label: 'Tester connected' },
};

export function SiteCard({ site, onPress }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const progress = useVisitProgress(site);
  const testerStatus = useSelector(state => state.devices.statuses.tester);
  const isTesterPaired = useSetting('testerId') !== null;

  return (
    <Card style={tw`px-4 pb-1.5`}>
      <Touchable
        accessibilityHint="Changes the current site"
        onPress={onPress}
        style={tw`flex-row items-center gap-3 pt-4 pb-3.5`}
      >
        <IconTile icon="building" />
        <View style={tw`flex-1`}>
          <Text variant="secondary" numberOfLines={1}>
            {site?.customerName ?? 'No current site'}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {site?.name ?? 'Choose a site'}
          </Text>
        </View>
        <Icon name="chevronsUpDown" color="textSecondary" />
      </Touchable>
      <VisitProgressBar progress={progress ?? NO_PROGRESS} />
      <View style={tw`flex-row items-center gap-2 pt-0.5`}>
        <Text variant="secondary" style={tw`flex-1`}>
          {progress && formatVisitProgress(progress)}
        </Text>
        <Touchable
          onPress={() => navigation.navigate('Devices')}
          style={tw`min-h-11 justify-center`}
        >
          <Badge
            {...TESTER_BADGES[isTesterPaired ? testerStatus : 'unpaired']}
          />
        </Touchable>
      </View>
    </Card>
  );
}
