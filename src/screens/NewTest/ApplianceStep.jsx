import {
  Chip,
  ChipRow,
  DeferredContent,
  PickerField,
  SectionLabel,
} from '../../components';
import { ExtraInfoFields } from '../../components/records/ExtraInfoFields';
import { LocationField } from '../../components/sites/LocationField';
import { SiteCaption } from '../../components/sites/SiteCaption';
import { ApplianceIdField } from '../../components/testing/ApplianceIdField';
import { RetestNotice } from '../../components/testing/RetestNotice';
import {
  useChooseDescription,
  useDescriptionOptions,
} from '../../hooks/useDescriptions';
import { useSetting } from '../../hooks/useSettings';

const CHIP_COUNT = 6;

export function ApplianceStep({ editor, errors, onCommitId }) {
  const { testDraft, updateDraft } = editor;
  const { options, rankedOptions } = useDescriptionOptions();
  const chooseDescription = useChooseDescription(testDraft);
  const showsExtraInfo =
    useSetting('extraInfo') || Boolean(errors.fuseText || errors.priceText);

  return (
    <>
      <SiteCaption siteId={testDraft.siteId} />
      <ApplianceIdField
        editor={editor}
        error={errors.applianceId}
        onCommit={onCommitId}
      />
      <RetestNotice editor={editor} />
      <PickerField
        label="Description"
        placeholder="Choose or type"
        allowsFreeText
        options={options}
        value={testDraft.description}
        error={errors.description}
        onChange={chooseDescription}
      />
      <ChipRow>
        {rankedOptions.slice(0, CHIP_COUNT).map(({ value }) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === testDraft.description}
            onPress={() => chooseDescription(value)}
          />
        ))}
      </ChipRow>
      <LocationField
        siteId={testDraft.siteId}
        value={testDraft.locationName}
        onChange={locationName => updateDraft({ locationName })}
      />
      {showsExtraInfo && (
        <DeferredContent>
          <SectionLabel>Extra info</SectionLabel>
          <ExtraInfoFields
            values={testDraft}
            errors={errors}
            onChange={updateDraft}
          />
        </DeferredContent>
      )}
    </>
  );
}
