import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, PickerSheet } from '../../components';
import { StatedFailureBanner } from '../../components/testing/StatedFailureBanner';
import { TestTypeControl } from '../../components/testing/TestTypeControl';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  addMeasurement,
  applyPresetResults,
  isBlankMeasurement,
  markRemainingNotTested,
} from '../../domain/draft/draftMeasurements';
import { MEASUREMENT_KIND_OPTIONS } from '../../domain/measurementKinds';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetting } from '../../hooks/useSettings';
import { MeasurementCard } from './MeasurementCard';
import { TesterCard } from './TesterCard';

export function ElectricalStep({ editor, errors, tester }) {
  const { tw } = useTheme();
  const { testDraft, updateDraft, outcome } = editor;
  const [activeRowIndex, setActiveRowIndex] = useState(null);
  const kindPicker = useDisclosure();
  const hasTester = useSetting('testerId') !== null && testDraft.mode === 'new';
  const hasBlankRows = testDraft.measurements.some(isBlankMeasurement);
  const actionProps = { variant: 'outline', isCompact: true, style: tw`grow` };

  return (
    <View
      style={tw.style('gap-3', tester.run !== null && 'pointer-events-none')}
    >
      {errors.measurements && (
        <Banner tone="fail" message={errors.measurements} />
      )}
      <TestTypeControl editor={editor} error={errors.testType} />
      {outcome.visualStatus === 'fail' && (
        <Banner
          tone="warning"
          title="Visual check failed"
          message="Do not energise damaged equipment."
        />
      )}
      <StatedFailureBanner statedFailure={testDraft.statedFailure} />
      {hasTester && <TesterCard editor={editor} tester={tester} />}
      {testDraft.measurements.map(({ kind }, rowIndex) => (
        <MeasurementCard
          key={`${kind}-${rowIndex}`}
          editor={editor}
          rowIndex={rowIndex}
          isActive={rowIndex === activeRowIndex}
          onActivate={() => setActiveRowIndex(rowIndex)}
        />
      ))}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {hasBlankRows && outcome.overallStatus !== 'fail' && (
          <Button
            {...actionProps}
            icon="checkAll"
            label="Pass the rest"
            onPress={() => updateDraft(applyPresetResults)}
          />
        )}
        {hasBlankRows && (
          <Button
            {...actionProps}
            icon="minus"
            label="Rest Not Tested"
            onPress={() => updateDraft(markRemainingNotTested)}
          />
        )}
        {testDraft.testType && (
          <Button
            {...actionProps}
            icon="plus"
            label="Add a row"
            onPress={kindPicker.open}
          />
        )}
      </View>
      {kindPicker.isOpen && (
        <PickerSheet
          title="Add a row"
          options={MEASUREMENT_KIND_OPTIONS}
          onSelect={kind => updateDraft(draft => addMeasurement(draft, kind))}
          onClose={kindPicker.close}
        />
      )}
    </View>
  );
}
