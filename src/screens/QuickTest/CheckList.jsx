import { useState } from 'react';
import { ListCard, ListRow } from '../../components';
import { formatCount } from '../../domain/text';
import { CableChips } from './CableChips';
import { CheckRow } from './CheckRow';

function formatPeriods({ visualRetestMonths, electricalRetestMonths }) {
  if (!visualRetestMonths || !electricalRetestMonths) {
    return 'Choose retest periods';
  }
  return visualRetestMonths === electricalRetestMonths
    ? `Retest in ${formatCount(visualRetestMonths, 'month')}`
    : `Retest in ${visualRetestMonths} (visual) and ${electricalRetestMonths} months`;
}

/** `setup` is the one that the tester will run, or null when testing by hand. */
export function CheckList({ editor, setup, onEditPeriods }) {
  const { testDraft } = editor;
  const [activeRow, setActiveRow] = useState(null);

  return (
    <>
      {['Lead', 'PRCD'].includes(testDraft.testType) && (
        <CableChips editor={editor} />
      )}
      <ListCard>
        {testDraft.measurements.map(({ kind }, rowIndex) => (
          <CheckRow
            key={`${kind}-${rowIndex}`}
            editor={editor}
            rowIndex={rowIndex}
            setup={setup}
            isActive={
              activeRow?.draftId === testDraft.id &&
              activeRow.rowIndex === rowIndex
            }
            onActivate={() => setActiveRow({ draftId: testDraft.id, rowIndex })}
          />
        ))}
        <ListRow
          title={formatPeriods(testDraft)}
          titleVariant="body"
          onPress={onEditPeriods}
        />
      </ListCard>
    </>
  );
}
