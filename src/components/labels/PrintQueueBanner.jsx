import { useNavigation } from '@react-navigation/native';
import { Banner } from '..';
import { formatCount } from '../../domain/text';
import { usePrintLabel } from '../../hooks/usePrintLabel';
import { useQueryData } from '../../hooks/useQueryData';
import { labelEndpoints } from '../../store/endpoints/labels';

export function PrintQueueBanner() {
  const navigation = useNavigation();
  const printJobs = useQueryData(labelEndpoints.listPrintJobs) ?? [];
  const { printLabel } = usePrintLabel();

  return (
    printJobs.length > 0 && (
      <Banner
        tone="warning"
        icon="printer"
        title={`${formatCount(printJobs.length, 'label')} waiting to print`}
        actions={[
          { label: 'Retry printing', onPress: printLabel },
          {
            label: 'View queue',
            onPress: () => navigation.navigate('PrintQueue'),
          },
        ]}
      />
    )
  );
}
