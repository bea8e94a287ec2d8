import { Header, ListCard, Screen, ScrollContent } from '../../components';
import { LabelPreview } from '../../components/labels/LabelPreview';
import { LABEL_FORMATS } from '../../formats/label/layOutLabel';
import { useSettings } from '../../hooks/useSettings';
import { createSampleLabelPayload } from '../../workflows/labels/labels';
import { SettingChoice } from './SettingChoice';
import { SettingSwitch } from './SettingSwitch';

const DPI_OPTIONS = [203, 300].map(value => ({ value, label: `${value} dpi` }));

export function LabelSettingsScreen() {
  const settings = useSettings();
  return (
    <Screen header={<Header title="Labels" />}>
      <ScrollContent>
        <LabelPreview payload={createSampleLabelPayload(settings)} />
        <ListCard>
          <SettingChoice
            name="labelFormat"
            title="Barcode"
            options={LABEL_FORMATS}
          />
          <SettingSwitch
            name="labelShowsDueDate"
            title="Retest date"
            subtitle="Print when the next test is due"
          />
          <SettingSwitch
            name="labelShowsBusinessName"
            title="Business name"
            subtitle={
              settings.business.name || 'Add it under Business and engineer'
            }
          />
          <SettingSwitch
            name="autoPrint"
            title="Print automatically"
            subtitle="A label for every test as you save it"
          />
          <SettingChoice
            name="printerDpi"
            title="Printer resolution"
            subtitle="For labels of 50 × 25 mm"
            options={DPI_OPTIONS}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
