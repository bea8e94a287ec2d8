import { Banner, BottomSheet, Button, SelectField } from '../../components';
import { DateRangeField } from '../../components/forms/DateRangeField';
import { formatDate, formatDateRange } from '../../domain/dates';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQueryData } from '../../hooks/useQueryData';
import { retestEndpoints } from '../../store/endpoints/retests';

export function JobDates({ siteId, dateRange, onChange }) {
  const sheet = useDisclosure();
  const visit = useQueryData(retestEndpoints.getVisit, siteId);

  return (
    <>
      <SelectField
        label="Job dates"
        icon="calendar"
        text={formatDateRange(dateRange)}
        onPress={sheet.open}
      />
      {visit?.startDate < dateRange.startDate && (
        <Banner
          tone="warning"
          message={`This visit started on ${formatDate(
            visit.startDate,
          )}. Its earlier tests are left out.`}
          accessory={
            <Button
              variant="outline"
              isCompact
              label="Whole visit"
              onPress={() =>
                onChange({ ...dateRange, startDate: visit.startDate })
              }
            />
          }
        />
      )}
      {sheet.isOpen && (
        <BottomSheet
          title="Job dates"
          footer={<Button label="Show job" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <DateRangeField value={dateRange} onChange={onChange} />
        </BottomSheet>
      )}
    </>
  );
}
