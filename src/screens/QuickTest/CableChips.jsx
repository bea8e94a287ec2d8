import { Chip, ChipRow } from '../../components';
import { CableSheet } from '../../components/testing/CableSheet';
import { formatCable } from '../../domain/cableResistance';
import { applyCable } from '../../domain/draft/draftMeasurements';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQueryData } from '../../hooks/useQueryData';
import { listEndpoints } from '../../store/endpoints/lists';

export function CableChips({ editor }) {
  const calculator = useDisclosure();
  const recentCables = useQueryData(listEndpoints.listRecentCables) ?? [];
  const { cable: selectedCable } = editor.testDraft;
  const cablesByLabel = new Map(
    [...recentCables, selectedCable]
      .filter(Boolean)
      .map(cable => [formatCable(cable), cable]),
  );

  return (
    <>
      <ChipRow>
        <Chip icon="calculator" label="Cable size" onPress={calculator.open} />
        {[...cablesByLabel].map(([label, cable]) => (
          <Chip
            key={label}
            label={label}
            isSelected={cable === selectedCable}
            onPress={() =>
              editor.updateDraft(draft => applyCable(draft, cable))
            }
          />
        ))}
      </ChipRow>
      {calculator.isOpen && (
        <CableSheet editor={editor} onClose={calculator.close} />
      )}
    </>
  );
}
