import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';
import { useNotifications } from '../../context/NotificationProvider';
import { formatCount } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useSetting } from '../../hooks/useSettings';
import { jobEndpoints } from '../../store/endpoints/jobs';

export function MissingEngineerBanner({ job: { site, dateRange, summary } }) {
  const navigation = useNavigation();
  const { confirmAction } = useNotifications();
  const engineerName = useSetting('engineerName');
  const fillAttribution = useCommand(
    jobEndpoints.fillMissingAttribution,
    'Not saved',
  );
  const tests = formatCount(summary.unattributedTestCount, 'test');

  async function recordEngineer() {
    const isConfirmed = await confirmAction({
      title: `Did ${engineerName} make these tests?`,
      message: `This adds the name and the current instrument to ${tests}. Any signature for them will need collecting again.`,
      confirmLabel: 'Add the name',
    });
    if (isConfirmed) {
      await fillAttribution({ siteId: site.id, dateRange });
    }
  }

  const action = engineerName
    ? { label: `Record as ${engineerName}`, onPress: recordEngineer }
    : {
        label: 'Enter your name',
        onPress: () => navigation.navigate('Business'),
      };
  return (
    summary.unattributedTestCount > 0 && (
      <Banner
        message={`No engineer is recorded for ${tests}.`}
        actions={[action]}
      />
    )
  );
}
