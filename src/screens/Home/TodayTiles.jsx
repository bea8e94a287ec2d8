import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  GradientBackground,
  Icon,
  Section,
  Text,
  Touchable,
} from '../../components';
import { EnterView } from '../../components/display/EnterView';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useToday } from '../../hooks/useToday';
import { resultEndpoints } from '../../store/endpoints/results';
import { useVisitProgress } from './useVisitProgress';

const TILE_DELAY_MS = 40;

export function TodayTiles({ site }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const dateRange = { startDate: today, endDate: today };
  const { data: counts } = useFocusedQuery(
    resultEndpoints.countOutcomes,
    dateRange,
  );
  const progress = useVisitProgress(site);
  const showResults = status => () =>
    navigation.navigate('Results', { filter: { dateRange, status } });
  const tiles = [
    {
      label: 'Tested',
      count: counts?.testCount,
      icon: 'plug',
      gradient: 'blue',
      onPress: showResults(),
    },
    {
      label: 'Passed',
      count: counts?.passedCount,
      icon: 'checkCircle',
      gradient: 'green',
      onPress: showResults('pass'),
    },
    {
      label: 'Failed',
      count: counts?.failedCount,
      icon: 'closeCircle',
      gradient: 'red',
      onPress: showResults('fail'),
    },
    {
      label: 'Still due here',
      count: progress?.toDoCount,
      icon: 'clock',
      gradient: 'orange',
      onPress: () => navigation.navigate('Retests'),
    },
  ];

  return (
    <Section title="Today, at all sites">
      <View style={tw`flex-row flex-wrap gap-3`}>
        {tiles.map(({ label, count = '–', icon, gradient, onPress }, index) => (
          <EnterView
            key={label}
            offsetY={8}
            delayMs={index * TILE_DELAY_MS}
            style={tw`grow basis-[40%]`}
          >
            <Touchable
              aria-label={`${count} ${label}`}
              onPress={onPress}
              style={tw`min-h-24 grow justify-between gap-2 overflow-hidden rounded-2xl p-3.5`}
            >
              <GradientBackground gradient={gradient} />
              <View style={tw`flex-row items-center justify-between`}>
                <View
                  style={tw`h-10 w-10 items-center justify-center rounded-full bg-onFillTint`}
                >
                  <Icon name={icon} color="onFill" />
                </View>
                <Text
                  variant="count"
                  color="onFill"
                  maxFontSizeMultiplier={1.2}
                >
                  {count}
                </Text>
              </View>
              <Text variant="medium" color="onFill">
                {label}
              </Text>
            </Touchable>
          </EnterView>
        ))}
      </View>
    </Section>
  );
}
