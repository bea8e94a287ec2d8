import { View } from 'react-native';
import { BottomSheet, Button } from '../../components';
import { ApplianceLabel } from '../../components/labels/ApplianceLabel';
import { AddToCalendarButton } from '../../components/testing/AddToCalendarButton';
import { NumberingOffer } from '../../components/testing/NumberingOffer';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDate } from '../../domain/dates';
import { getDisplayStatus, STATUS_LABELS } from '../../domain/outcome';
import { joinParts } from '../../domain/text';
import { usePrintLabel } from '../../hooks/usePrintLabel';

export function SavedTestSheet({ save, onClose }) {
  const { tw } = useTheme();
  const { printLabel } = usePrintLabel();
  const { testRecord, undoData } = save;
  const { applianceId, applianceUuid, overallStatus } = testRecord;
  const isPass = overallStatus === 'pass';
  const dueDate = isPass && undoData?.savedAppliance.dueDate;
  const actionProps = { isCompact: true, style: tw`min-h-13 grow basis-40` };

  return (
    <BottomSheet
      icon={isPass ? 'check' : 'close'}
      tone={overallStatus}
      title={`${applianceId} saved`}
      subtitle={joinParts(
        STATUS_LABELS[getDisplayStatus(testRecord)],
        dueDate && `retest due ${formatDate(dueDate)}`,
      )}
      footer={
        <Button
          label="Next appliance"
          trailingIcon="arrowRight"
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <ApplianceLabel testRecord={testRecord} />
      <NumberingOffer save={save} />
      <View style={tw`flex-row flex-wrap gap-3`}>
        <Button
          {...actionProps}
          variant="outline"
          icon="printer"
          label="Print Label"
          onPress={() => printLabel(applianceUuid)}
        />
        {isPass && (
          <AddToCalendarButton {...actionProps} applianceUuid={applianceUuid} />
        )}
      </View>
    </BottomSheet>
  );
}
