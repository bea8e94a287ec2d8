import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components';
import { formatCount, joinParts } from '../../domain/text';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { customerEndpoints } from '../../store/endpoints/customers';

export function SiteMenu({ site, contents, onClose }) {
  const navigation = useNavigation();
  const requestDeletion = useDeleteAction(customerEndpoints.deleteSite);

  async function deleteSite() {
    const appliances = formatCount(contents.applianceCount, 'appliance');
    const tests = formatCount(contents.testCount, 'test');
    const certificates = formatCount(contents.reportCount, 'certificate');
    const message = `This also deletes ${appliances}, ${tests} and ${certificates}, with their photos and signatures. It cannot be undone.`;
    if (await requestDeletion({ ...site, message })) {
      navigation.goBack();
    }
  }

  return (
    <ActionSheet
      title={site.name}
      subtitle={joinParts(site.customerName, site.address)}
      actions={[
        {
          icon: 'pencil',
          title: 'Edit site',
          onPress: () => navigation.navigate('SiteForm', { site }),
        },
        {
          icon: 'trash',
          tone: 'fail',
          title: 'Delete site',
          onPress: deleteSite,
        },
      ]}
      onClose={onClose}
    />
  );
}
