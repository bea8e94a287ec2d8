import { useDispatch } from 'react-redux';
import { Banner, Button } from '..';
import { deriveIdSequence, formatApplianceId } from '../../domain/applianceIds';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useSettings';
import { draftEndpoints } from '../../store/endpoints/drafts';
import { updateSettings } from '../../store/settingsSlice';

/** After a new appliance with its own ID, offers to number onwards from it. */
export function NumberingOffer({ save: { testRecord, undoData, consumedId } }) {
  const dispatch = useDispatch();
  const settings = useSettings();
  const refreshDraft = useCommand(
    draftEndpoints.refreshDraft,
    'Next ID not updated',
  );
  const sequence =
    !consumedId &&
    undoData?.previousAppliance === null &&
    deriveIdSequence(testRecord.applianceId);
  if (
    !sequence ||
    formatApplianceId(sequence) === formatApplianceId(settings)
  ) {
    return null;
  }

  function continueNumbering() {
    dispatch(updateSettings(sequence));
    return refreshDraft();
  }

  return (
    <Banner
      icon="hash"
      message={`Using a roll of labels? Continue numbering from ${formatApplianceId(
        sequence,
      )}.`}
      accessory={
        <Button
          variant="outline"
          isCompact
          label="Continue"
          aria-label="Continue numbering"
          onPress={continueNumbering}
        />
      }
    />
  );
}
