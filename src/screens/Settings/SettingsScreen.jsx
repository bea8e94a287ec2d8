import {
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import { CalendarPicker } from '../../components/testing/CalendarPicker';
import { formatApplianceId } from '../../domain/applianceIds';
import {
  formatInstrumentName,
  getCurrentInstrument,
} from '../../domain/settings';
import { joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import { LIST_TYPES } from './listTypes';
import { SettingChoice } from './SettingChoice';
import { SettingSwitch } from './SettingSwitch';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];
const EDITION_OPTIONS = [
  { value: 4, label: '4th edition' },
  { value: 5, label: '5th edition' },
];

export function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const calendarPicker = useDisclosure();
  const { ensureAccess } = usePermission('calendar');
  const instrument = getCurrentInstrument(settings);
  const linkTo = (screenName, params) => () =>
    navigation.navigate(screenName, params);

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <Section title="Testing">
          <ListCard>
            <SettingSwitch
              name="extraInfo"
              title="Extra Info"
              subtitle="Make, model, serial, fuse, price and notes"
            />
            <SettingSwitch
              name="extendedVisual"
              title="Extended visual"
              subtitle="Answer each inspection question"
            />
            <SettingSwitch
              name="voice"
              title="Voice prompts"
              subtitle="Speak the setup and the result"
            />
            <SettingSwitch
              name="autoFocusId"
              title="Handheld scanner"
              subtitle="Start each test in the ID field"
            />
            <SettingChoice
              name="limitsEdition"
              title="IET limits"
              subtitle="The defaults for new appliances. Saved tests keep their limits."
              options={EDITION_OPTIONS}
            />
          </ListCard>
          <ListCard>
            <ListRow
              icon="hash"
              title="Appliance IDs"
              subtitle={`Counting from ${formatApplianceId(settings)}`}
              onPress={linkTo('IdSettings')}
            />
            <ListRow
              icon="tag"
              tone="purple"
              title="Labels"
              subtitle="Barcode, contents and printing"
              onPress={linkTo('LabelSettings')}
            />
            <ListRow
              icon="calendar"
              tone="orange"
              title="Calendar"
              subtitle="Where retest dates are added"
              onPress={async () =>
                (await ensureAccess()) && calendarPicker.open()
              }
            />
          </ListCard>
        </Section>
        <Section title="On your certificates">
          <ListCard>
            <ListRow
              icon="briefcase"
              tone="pass"
              title="Business and engineer"
              subtitle={
                joinParts(settings.business.name, settings.engineerName) ||
                'Name, address and logo'
              }
              onPress={linkTo('Business')}
            />
            <ListRow
              icon="gauge"
              tone="cyan"
              title="Test instruments"
              subtitle={
                instrument
                  ? formatInstrumentName(instrument)
                  : 'Serial numbers and calibration'
              }
              onPress={linkTo('Instruments')}
            />
          </ListCard>
        </Section>
        <Section title="Appearance">
          <ListCard>
            <SettingChoice name="theme" title="Theme" options={THEME_OPTIONS} />
          </ListCard>
        </Section>
        <Section title="Lists">
          <ListCard>
            {Object.entries(LIST_TYPES).map(([listType, { title }]) => (
              <ListRow
                key={listType}
                title={title}
                onPress={linkTo('ListEditor', { listType })}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollContent>
      {calendarPicker.isOpen && (
        <CalendarPicker onClose={calendarPicker.close} />
      )}
    </Screen>
  );
}
