import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Button,
  Card,
  GradientBackground,
  Icon,
  ListRow,
  Text,
} from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';

const FIRST_STEPS = [
  {
    icon: 'building',
    tone: 'accent',
    title: 'Say where you are',
    subtitle: 'A customer and a site',
  },
  {
    icon: 'zap',
    tone: 'orange',
    title: 'Test each appliance',
    subtitle: 'By hand, or from your tester',
  },
  {
    icon: 'certificate',
    tone: 'pass',
    title: 'Hand over the certificate',
    subtitle: 'Signed before you leave',
  },
];

export function WelcomeCard({ onAddSite }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <Card style={tw`overflow-hidden`}>
      <View style={tw`gap-1 p-5`}>
        <GradientBackground gradient="blue" />
        <View
          style={tw`mb-2 h-12 w-12 items-center justify-center rounded-full bg-onFillTint`}
        >
          <Icon name="plug" color="onFill" size={26} />
        </View>
        <Text role="heading" variant="reading" color="onFill">
          Welcome to Plugmark
        </Text>
        <Text color="onFill">
          PAT records that stay on your phone and need no signal.
        </Text>
      </View>
      <View style={tw`pt-1.5`}>
        {FIRST_STEPS.map(step => (
          <ListRow key={step.title} {...step} style={tw`py-2`} />
        ))}
      </View>
      <View style={tw`gap-2 p-3.5`}>
        <Button
          icon="plus"
          label="Add a customer and site"
          onPress={onAddSite}
        />
        <Button
          variant="outline"
          icon="fileImport"
          label="Import last year’s records"
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </Card>
  );
}
