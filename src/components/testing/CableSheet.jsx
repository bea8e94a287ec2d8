import { BottomSheet } from '..';
import { applyCable } from '../../domain/draft/draftMeasurements';
import { ResistanceCalculator } from '../calculators/ResistanceCalculator';

export function CableSheet({ editor: { testDraft, updateDraft }, onClose }) {
  function selectCable(cable) {
    onClose();
    updateDraft(draft => applyCable(draft, cable));
  }

  return (
    <BottomSheet title="Resistance Calculator" onClose={onClose}>
      <ResistanceCalculator
        initialCable={testDraft.cable}
        onApply={selectCable}
      />
    </BottomSheet>
  );
}
