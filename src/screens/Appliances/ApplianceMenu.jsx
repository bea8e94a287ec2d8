import { useNavigation } from '@react-navigation/native';
import { ActionSheet, IconButton } from '../../components';
import { formatCount } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { applianceEndpoints } from '../../store/endpoints/appliances';
import { retestEndpoints } from '../../store/endpoints/retests';
import { MoveSheet } from './MoveSheet';
import { RelabelSheet } from './RelabelSheet';

export function ApplianceMenu({ appliance, testCount }) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const requestDeletion = useDeleteAction(applianceEndpoints.deleteAppliance);
  const markAbsent = useCommand(
    retestEndpoints.markAppliancesAbsent,
    'Not saved',
  );
  const { id, applianceId, siteId } = appliance;
  const isDisposed = appliance.absenceReason === 'disposed';

  async function deleteAppliance() {
    const message = `This also deletes its ${formatCount(
      testCount,
      'test',
    )} and cannot be undone. To keep its history, mark it as disposed of instead.`;
    if (await requestDeletion({ id, name: applianceId, message })) {
      navigation.goBack();
    }
  }

  const actions = [
    {
      icon: 'pencil',
      title: 'Edit details',
      onPress: () => navigation.navigate('ApplianceForm', { appliance }),
    },
    {
      icon: 'tag',
      title: 'Relabel',
      subtitle: 'A new ID, with the same history',
      onPress: () => sheet.open('relabel'),
    },
    {
      icon: 'mapPin',
      title: 'Move',
      subtitle: 'To another site or location',
      onPress: () => sheet.open('move'),
    },
    {
      icon: 'archive',
      tone: 'neutral',
      title: isDisposed ? 'Put back in use' : 'Mark as disposed of',
      onPress: () =>
        markAbsent({
          siteId,
          applianceUuids: [id],
          absenceReason: isDisposed ? null : 'disposed',
        }),
    },
    {
      icon: 'trash',
      tone: 'fail',
      title: 'Delete appliance',
      onPress: deleteAppliance,
    },
  ];

  return (
    <>
      <IconButton
        icon="more"
        label="Appliance options"
        onPress={() => sheet.open('menu')}
      />
      {sheet.value === 'menu' && (
        <ActionSheet
          title={applianceId}
          actions={actions}
          onClose={sheet.close}
        />
      )}
      {sheet.value === 'relabel' && (
        <RelabelSheet appliance={appliance} onClose={sheet.close} />
      )}
      {sheet.value === 'move' && (
        <MoveSheet appliance={appliance} onClose={sheet.close} />
      )}
    </>
  );
}
