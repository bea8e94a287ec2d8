import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { describePassedChecks } from '../../domain/draft/quickTest';

// Longer than a double tap, and shorter than picking up the next appliance.
const COOLDOWN_MS = 700;

/** The next draft is ready at once, so a double tap would pass a second appliance. */
function useSaveCooldown() {
  const lastTestId = useSelector(state => state.recentSaves[0]?.testRecord.id);
  const [settledTestId, setSettledTestId] = useState(lastTestId);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledTestId(lastTestId),
      COOLDOWN_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [lastTestId]);

  return lastTestId !== settledTestId;
}

export function OutcomeButtons({ testDraft, actions }) {
  const isCoolingDown = useSaveCooldown();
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
        disabled={isCoolingDown || !actions.canPassVisualOnly}
        onPress={actions.passVisualOnly}
      />
      <Button
        variant={actions.usesTester ? 'primary' : 'pass'}
        label={actions.usesTester ? 'Run and save' : 'Pass'}
        detail={
          actions.usesTester
            ? 'Confirms the visual check'
            : describePassedChecks(testDraft)
        }
        disabled={isCoolingDown || !actions.canPass}
        onPress={actions.passAppliance}
        style={tw`min-h-17 flex-1 px-2`}
      />
    </View>
  );
}
