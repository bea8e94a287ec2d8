import { formatTime, getCurrentInstant, getToday } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { buildFileName } from '../../formats/fileNames';
import { useSite } from '../../hooks/useSite';
import { useQueryData } from '../../hooks/useQueryData';
import { resultEndpoints } from '../../store/endpoints/results';
import { transferEndpoints } from '../../store/endpoints/transfer';
import { FileDelivery } from './FileDelivery';

export function CsvExport({ filter, onClose }) {
  const site = useSite(filter.siteId);
  const testCount = useQueryData(resultEndpoints.countTests, filter);
  const fileName = buildFileName(
    [
      'Plugmark',
      site?.name ?? 'results',
      getToday(),
      formatTime(getCurrentInstant()),
    ],
    'csv',
  );

  return (
    <FileDelivery
      title="Export CSV"
      subtitle={
        testCount === undefined ? 'Counting…' : formatCount(testCount, 'test')
      }
      endpoint={transferEndpoints.exportTestsCsv}
      options={{ filter, fileName }}
      onClose={onClose}
    />
  );
}
