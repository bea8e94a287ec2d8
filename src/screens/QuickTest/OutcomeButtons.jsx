import { View } from 'react-native';
import { Button } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { describePassedChecks } from '../../domain/draft/quickTest';

export function OutcomeButtons({ testDraft, actions }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 flex-row gap-2`}>
      <Button
        variant="dangerOutline"
        isCompact
        label="Fail"
        onPress={actions.failAppliance}
        style={tw`min-w-15`}
      />
      <Button
        variant="outline"
        isCompact
        label={'Visual\nonly'}
        aria-label="Visual only"
        disabled={!actions.canPassVisualOnly}
        onPress={actions.passVisualOnly}
      />
      <Button
        variant={actions.usesTester ? 'primary' : 'pass'}
        label={actions.usesTester ? 'Run and save' : 'Pass'}
        detail={
          actions.usesTester
            ? 'Visual passed, readings from the tester'
            : describePassedChecks(testDraft)
        }
        disabled={!actions.canPass}
        onPress={actions.passAppliance}
        style={tw`min-h-17 flex-1 px-2`}
      />
    </View>
  );
}
