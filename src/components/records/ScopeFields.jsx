import { PickerField } from '..';
import { useQueryData } from '../../hooks/useQueryData';
import { customerEndpoints } from '../../store/endpoints/customers';
import { DateRangeField } from '../forms/DateRangeField';
import { toSiteOptions } from '../sites/SitePicker';

/** The customer, site and dates of a test filter. `onChange` receives the changed fields. */
export function ScopeFields({
  filter: { customerId, siteId, dateRange },
  onChange,
}) {
  const customers = useQueryData(customerEndpoints.listCustomers) ?? [];
  const sites = useQueryData(customerEndpoints.listSites) ?? [];

  return (
    <>
      <PickerField
        label="Customer"
        placeholder="All customers"
        clearLabel="All customers"
        options={customers.map(({ id, name }) => ({ value: id, label: name }))}
        value={customerId}
        onChange={id => onChange({ customerId: id, siteId: null })}
      />
      <PickerField
        label="Site"
        placeholder="All sites"
        clearLabel="All sites"
        options={toSiteOptions(
          sites.filter(site => !customerId || site.customerId === customerId),
        )}
        value={siteId}
        onChange={id => onChange({ siteId: id })}
      />
      <DateRangeField
        isOptional
        value={dateRange}
        onChange={range => onChange({ dateRange: range })}
      />
    </>
  );
}
