import { Card, Header, ListRow, Screen, ScrollContent } from '../../components';

const TOOLS = [
  {
    screenName: 'ResistanceCalculator',
    icon: 'calculator',
    tone: 'purple',
    title: 'Resistance Calculator',
    subtitle: 'The earth bond limit for a cable',
  },
  {
    screenName: 'RiskCalculator',
    icon: 'shield',
    tone: 'pass',
    title: 'Risk Calculator',
    subtitle: 'Suggested retest periods',
  },
  {
    screenName: 'TestSetups',
    icon: 'gauge',
    tone: 'cyan',
    title: 'Custom Test Setup',
    subtitle: 'Your tester’s sequences and their limits',
  },
];

export function ToolsScreen({ navigation }) {
  return (
    <Screen header={<Header title="Tools" />}>
      <ScrollContent>
        {TOOLS.map(({ screenName, ...tool }) => (
          <Card key={screenName}>
            <ListRow
              {...tool}
              onPress={() => navigation.navigate(screenName)}
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
