import {
  Banner,
  Button,
  DateField,
  DeferredContent,
  Section,
  TextField,
} from '../../components';
import { PhotoThumbnails } from '../../components/photos/PhotoThumbnails';
import { OutcomeCard } from '../../components/records/OutcomeCard';
import { RetestPeriodFields } from '../../components/testing/RetestPeriodFields';
import {
  getCurrentInstant,
  getToday,
  moveInstantToDate,
  toLocalDate,
} from '../../domain/dates';
import { listDraftErrors } from '../../domain/draft/draftValidation';
import { listFailureReasons } from '../../domain/failureReasons';
import { formatTestType } from '../../domain/measurementKinds';
import { getDisplayStatus } from '../../domain/outcome';
import {
  formatApplianceTitle,
  formatCount,
  joinParts,
} from '../../domain/text';
import { RepairFields } from './RepairFields';

/** The notice turns from a warning into an error once Save has been tried. */
const getMissingRepairTone = errors => (errors.repair ? 'fail' : 'warning');

export function FinishStep({ editor, errors, photos }) {
  const { testDraft, updateDraft, outcome, history } = editor;
  const testedAt = testDraft.testedAt ?? getCurrentInstant();
  const notTestedCount = testDraft.measurements.filter(
    ({ result }) => result === null,
  ).length;
  const draftErrors = listDraftErrors(testDraft, history);
  const earlierFailure = draftErrors.find(
    ({ field }) => field === 'earlierFailure',
  );
  const missingRepair = draftErrors.find(({ field }) => field === 'repair');

  function changeDate(localDate) {
    // A new test dated today takes the time at which it is saved.
    const isNow = testDraft.mode === 'new' && localDate === getToday();
    updateDraft({
      testedAt: isNow ? null : moveInstantToDate(testedAt, localDate),
    });
  }

  return (
    <>
      <OutcomeCard
        footnote={joinParts(
          ...listFailureReasons({ ...testDraft, ...outcome }),
        )}
        status={earlierFailure ? null : getDisplayStatus(outcome)}
        title={formatApplianceTitle({
          ...testDraft,
          applianceId: testDraft.idText,
        })}
        subtitle={joinParts(
          testDraft.locationName,
          formatTestType(testDraft.testType),
          notTestedCount > 0 &&
            `${formatCount(notTestedCount, 'row')} Not Tested`,
        )}
      />
      {earlierFailure && (
        <Banner tone="fail" message={earlierFailure.message} />
      )}
      {outcome.overallStatus === 'pass' && (
        <Section title="Retest periods">
          <RetestPeriodFields editor={editor} error={errors.retestPeriods} />
        </Section>
      )}
      {outcome.overallStatus === 'fail' && (
        <Banner
          tone={missingRepair ? getMissingRepairTone(errors) : 'accent'}
          icon="wrench"
          message={
            missingRepair?.message ??
            'Label it as failed, and keep it out of use until it passes a retest'
          }
        />
      )}
      <RepairFields editor={editor} />
      <DeferredContent>
        <Section title="Photos">
          {testDraft.photos.length > 0 && (
            <PhotoThumbnails
              photos={testDraft.photos}
              onSelect={photos.openEditor}
            />
          )}
          <Button
            variant="outline"
            isCompact
            icon="camera"
            label="Add a photo"
            isUnavailable={photos.isCameraBlocked}
            onPress={photos.takePhoto}
          />
        </Section>
        <TextField
          label="Test notes"
          hint="The customer sees these on the certificate."
          multiline
          value={testDraft.notes}
          onChangeText={notes => updateDraft({ notes })}
        />
        <DateField
          label="Test date"
          hint="Choose an earlier date for a result copied from paper."
          value={toLocalDate(testedAt)}
          maximumDate={getToday()}
          onChange={changeDate}
        />
      </DeferredContent>
    </>
  );
}
