import { formatRowLabel } from '../../domain/measurements';
import { CableSheet } from './CableSheet';
import { LimitSheet } from './LimitSheet';
import { ReadingAdvice } from './ReadingAdvice';
import { ResultKeys } from './ResultKeys';

/** A measurement row's keys, advice and sheets. `sheet` opens for 'limit' or 'cable'. */
export function RowExtras({ editor, rowIndex, isActive, sheet }) {
  const { measurements } = editor.testDraft;
  const rowProps = { editor, rowIndex };
  const openCalculator = () => sheet.open('cable');

  return (
    <>
      {isActive && measurements[rowIndex].kind !== 'polarity' && (
        <ResultKeys {...rowProps} />
      )}
      <ReadingAdvice {...rowProps} onOpenCalculator={openCalculator} />
      {sheet.value === 'limit' && (
        <LimitSheet
          {...rowProps}
          label={formatRowLabel(measurements, rowIndex)}
          onOpenCalculator={openCalculator}
          onClose={sheet.close}
        />
      )}
      {sheet.value === 'cable' && (
        <CableSheet editor={editor} onClose={sheet.close} />
      )}
    </>
  );
}
