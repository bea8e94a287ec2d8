import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner, Button } from '../../components';
import { PrintQueueBanner } from '../../components/labels/PrintQueueBanner';
import {
  findCalibrationWarning,
  isBackupOverdue,
} from '../../domain/reminders';
import { getCurrentInstrument } from '../../domain/settings';
import { formatApplianceTitle } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useSetting } from '../../hooks/useSettings';
import { useStartTest } from '../../hooks/useStartTest';
import { transferEndpoints } from '../../store/endpoints/transfer';

const selectDraftTitle = ({ testDrafts }) =>
  testDrafts.new?.isEdited ? formatApplianceTitle(testDrafts.new) : null;
const renderAction = (label, onPress) => (
  <Button variant="outline" isCompact label={label} onPress={onPress} />
);

export function HomeNotices() {
  const navigation = useNavigation();
  const startTest = useStartTest();
  const draftTitle = useSelector(selectDraftTitle);
  const calibrationWarning = findCalibrationWarning(
    useSelector(state => getCurrentInstrument(state.settings)),
  );
  const { data: unbackedSince } = useFocusedQuery(
    transferEndpoints.findOldestUnbackedSaveTime,
    useSetting('lastBackupAt'),
  );

  return (
    <>
      {draftTitle !== null && (
        <Banner
          icon="pencil"
          title="Unfinished test"
          message={draftTitle}
          accessory={renderAction('Continue', () => startTest('NewTest'))}
        />
      )}
      <PrintQueueBanner />
      {calibrationWarning && (
        <Banner
          tone="warning"
          icon="gauge"
          {...calibrationWarning}
          accessory={renderAction('Update', () =>
            navigation.navigate('Instruments'),
          )}
        />
      )}
      {isBackupOverdue(unbackedSince) && (
        <Banner
          tone="warning"
          icon="archive"
          title="Time for a backup"
          message="Some tests have been only on this phone for a week."
          accessory={renderAction('Back up', () =>
            navigation.navigate('DataTransfer'),
          )}
        />
      )}
    </>
  );
}
