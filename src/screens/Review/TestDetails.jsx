import { DetailCard, ListCard, ListRow, Section } from '../../components';
import { ApplianceDetailCard } from '../../components/records/ApplianceDetailCard';
import { formatCable } from '../../domain/cableResistance';
import { formatDate } from '../../domain/dates';
import { getTestCable } from '../../domain/draft/testDraft';
import { calculateDueDate } from '../../domain/dueDates';
import { STATUS_LABELS } from '../../domain/outcome';
import { formatCount, joinParts } from '../../domain/text';
import { useCodeFormatter } from '../../hooks/useListItems';

const SOURCE_LABELS = {
  manual: 'Entered by hand',
  tester: 'From the tester',
  import: 'Imported from a file',
};

export function TestDetails({
  review: { testRecord, appliance, history, isSigned },
  onShowAppliance,
}) {
  const formatRepairCode = useCodeFormatter('repairCode');
  const formatChargeCode = useCodeFormatter('chargeCode');
  const {
    testedAt,
    overallStatus,
    electricalStatus,
    calibrationDate,
    calibrationDueDate,
  } = testRecord;
  const cable = getTestCable(testRecord);
  const formatRetest = months =>
    overallStatus === 'pass' &&
    months &&
    joinParts(
      formatCount(months, 'month'),
      formatDate(calculateDueDate(testedAt, months)),
    );

  return (
    <>
      <Section title="Test">
        <DetailCard
          details={{
            Customer: testRecord.customerName,
            Site: testRecord.siteName,
            'Electrical test': STATUS_LABELS[electricalStatus],
            Cable: cable && formatCable(cable),
            'Visual retest': formatRetest(testRecord.visualRetestMonths),
            'Electrical retest':
              electricalStatus === 'pass' &&
              formatRetest(testRecord.electricalRetestMonths),
            'Repair codes': testRecord.repairCodes
              .map(formatRepairCode)
              .join('\n'),
            'Repair notes': testRecord.repairInfo,
            'Charge code': formatChargeCode(testRecord.chargeCode),
            'Test notes': testRecord.notes,
            Results: SOURCE_LABELS[testRecord.source],
            'Tested by': testRecord.engineerName,
            Instrument: joinParts(
              testRecord.instrumentName,
              testRecord.instrumentSerial,
            ),
            Calibrated: calibrationDate && formatDate(calibrationDate),
            'Calibration due':
              calibrationDueDate && formatDate(calibrationDueDate),
            'Signed for': isSigned && 'Yes',
          }}
        />
      </Section>
      <Section title="Appliance">
        <ApplianceDetailCard appliance={appliance} />
        <ListCard>
          <ListRow
            icon="history"
            title="Full history"
            subtitle={formatCount(history.length, 'test')}
            onPress={onShowAppliance}
          />
        </ListCard>
      </Section>
    </>
  );
}
