import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components';
import { formatCount } from '../../domain/text';
import { ABSENCE_LABELS } from '../../domain/visits';
import { useCommand } from '../../hooks/useCommand';
import { retestEndpoints } from '../../store/endpoints/retests';

const MARKS = [
  { absenceReason: null, icon: 'undo', title: 'Back to To do' },
  {
    absenceReason: 'notFound',
    icon: 'searchOff',
    tone: 'warning',
    title: ABSENCE_LABELS.notFound,
    subtitle: 'Stays due for the next visit',
  },
  {
    absenceReason: 'inUse',
    icon: 'plug',
    tone: 'cyan',
    title: ABSENCE_LABELS.inUse,
    subtitle: 'Could not be unplugged',
  },
  {
    absenceReason: 'disposed',
    icon: 'trash',
    tone: 'neutral',
    title: ABSENCE_LABELS.disposed,
    subtitle: 'Never due again, and keeps its history',
  },
];

export function AbsenceSheet({ siteId, title, appliances, onClose }) {
  const navigation = useNavigation();
  const markAbsent = useCommand(
    retestEndpoints.markAppliancesAbsent,
    'Not saved',
  );
  const applianceUuids = appliances.map(({ id }) => id);
  const isMarked = appliances[0].visitState === 'absent';
  const markActions = MARKS.filter(
    ({ absenceReason }) => absenceReason !== null || isMarked,
  ).map(({ absenceReason, ...action }) => ({
    ...action,
    onPress: () => markAbsent({ siteId, applianceUuids, absenceReason }),
  }));

  return (
    <ActionSheet
      title={`Mark ${title}`}
      subtitle={
        appliances.length > 1 && formatCount(appliances.length, 'appliance')
      }
      actions={[
        ...markActions,
        appliances.length === 1 && {
          icon: 'history',
          title: 'Appliance history',
          onPress: () =>
            navigation.navigate('Appliance', {
              applianceUuid: applianceUuids[0],
            }),
        },
      ]}
      onClose={onClose}
    />
  );
}
