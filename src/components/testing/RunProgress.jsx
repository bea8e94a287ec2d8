import { View } from 'react-native';
import { Banner, Button, ProgressBar, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useCommand } from '../../hooks/useCommand';
import { deviceEndpoints } from '../../store/endpoints/devices';

/** The footer during a run: progress, the tester's prompt, and Stop. */
export function RunProgress({ tester: { run, stopRun } }) {
  const { tw } = useTheme();
  const answerPrompt = useCommand(
    deviceEndpoints.answerTesterPrompt,
    'Answer not sent',
  );
  const { setup, readings, prompt } = run;
  const stepCount = Math.max(setup.steps.length, readings.length);

  return (
    <View style={tw`flex-1 gap-2.5`}>
      {prompt && (
        <Banner
          tone="warning"
          icon="gauge"
          title="The tester is waiting"
          message={prompt.message}
          actions={prompt.actions.map(({ label, action }) => ({
            label,
            onPress: () => answerPrompt(action),
          }))}
        />
      )}
      <Text variant="label" color="text" aria-live="polite">
        Running {setup.name} · {readings.length} of {stepCount} readings
      </Text>
      <ProgressBar
        label="Tester progress"
        segments={[{ fraction: readings.length / stepCount, color: 'primary' }]}
      />
      <Button variant="danger" icon="stop" label="Stop" onPress={stopRun} />
    </View>
  );
}
