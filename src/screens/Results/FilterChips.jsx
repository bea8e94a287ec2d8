import { Chip, ChipRow } from '../../components';
import { formatDateRange } from '../../domain/dates';
import { formatTestType } from '../../domain/measurementKinds';
import { STATUS_LABELS } from '../../domain/outcome';
import { useCurrentSite, useSite } from '../../hooks/useSite';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';

/** The active filters, each removable, then the two most used as one-tap shortcuts. */
export function FilterChips({ filter, onChange, onOpenFilters }) {
  const customers = useQueryData(customerEndpoints.listCustomers);
  const currentSite = useCurrentSite();
  const labels = {
    customerId:
      customers?.find(({ id }) => id === filter.customerId)?.name ??
      'Deleted customer',
    siteId: useSite(filter.siteId)?.name ?? 'Deleted site',
    dateRange: filter.dateRange && formatDateRange(filter.dateRange),
    status: STATUS_LABELS[filter.status],
    testType: formatTestType(filter.testType),
  };

  return (
    <ChipRow>
      <Chip icon="filters" label="Filters" onPress={onOpenFilters} />
      {Object.entries(labels)
        .filter(([field]) => filter[field])
        .map(([field, label]) => (
          <Chip
            key={field}
            isSelected
            label={label}
            aria-label={`${label}, remove filter`}
            trailingIcon="close"
            onPress={() => onChange({ [field]: undefined })}
          />
        ))}
      {currentSite && !filter.siteId && !filter.customerId && (
        <Chip
          label="This site"
          onPress={() => onChange({ siteId: currentSite.id })}
        />
      )}
      {!filter.status && (
        <Chip label="Failures" onPress={() => onChange({ status: 'fail' })} />
      )}
    </ChipRow>
  );
}
