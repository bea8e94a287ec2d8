import {
  ActionSheet,
  Banner,
  Button,
  Header,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { MEASUREMENT_KINDS, TEST_TYPES } from '../../domain/measurementKinds';
import { getDefaultSetup } from '../../domain/testSetups';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { deviceEndpoints } from '../../store/endpoints/devices';

export function TestSetupsScreen({ navigation }) {
  const { tw } = useTheme();
  const menu = useDisclosure();
  const setupsQuery = deviceEndpoints.listTestSetups.useQuery();
  const requestDeletion = useDeleteAction(deviceEndpoints.deleteTestSetup);
  const openForm = setup => navigation.navigate('TestSetupForm', { setup });

  function renderSetup(setup) {
    const stepNames = setup.steps
      .map(({ kind }) => MEASUREMENT_KINDS[kind].shortLabel)
      .join(', ');
    return (
      <ListRow
        key={setup.name}
        icon="gauge"
        tone={setup.id ? 'cyan' : 'neutral'}
        title={setup.name}
        subtitle={`“${setup.sequenceName}”: ${stepNames}`}
        onPress={() => menu.open(setup)}
      />
    );
  }

  function listActions(setup) {
    return [
      setup.id && {
        icon: 'pencil',
        title: 'Edit',
        onPress: () => openForm(setup),
      },
      {
        icon: 'copy',
        title: 'Duplicate',
        onPress: () =>
          openForm({ ...setup, id: null, name: `${setup.name} copy` }),
      },
      setup.id && {
        icon: 'trash',
        tone: 'fail',
        title: 'Delete setup',
        onPress: () =>
          requestDeletion({
            ...setup,
            message:
              'Saved tests and the sequence on the tester do not change.',
          }),
      },
    ];
  }

  return (
    <Screen
      header={<Header title="Custom Test Setup" />}
      footer={
        <Button
          icon="plus"
          label="New setup"
          onPress={() =>
            openForm({
              ...getDefaultSetup('ClassI'),
              name: '',
              sequenceName: '',
            })
          }
          style={tw`flex-1`}
        />
      }
    >
      <QueryView query={setupsQuery}>
        {setups => (
          <ScrollContent>
            <Banner message="A setup starts an Auto Sequence that is already stored on your tester under that exact name, and judges its readings." />
            <Section title="Your setups">
              <ListCard>
                {setups.length === 0 && (
                  <ListRow
                    title="None yet"
                    titleVariant="body"
                    subtitle="Add one, or duplicate a standard setup."
                  />
                )}
                {setups.map(renderSetup)}
              </ListCard>
            </Section>
            <Section title="Standard setups">
              <ListCard>
                {Object.keys(TEST_TYPES).map(getDefaultSetup).map(renderSetup)}
              </ListCard>
            </Section>
          </ScrollContent>
        )}
      </QueryView>
      {menu.isOpen && (
        <ActionSheet
          title={menu.value.name}
          actions={listActions(menu.value)}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}
