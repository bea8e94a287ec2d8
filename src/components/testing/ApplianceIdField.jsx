import { useState } from 'react';
import { Button, TextField } from '..';
import { useSetting } from '../../hooks/useSettings';
import { CODE_INPUT_PROPS } from '../forms/formRules';
import { ScanButton } from '../scanner/ScanButton';

/** `onCommit` is the function from useApplianceIdLookup. */
export function ApplianceIdField({
  editor: { testDraft, updateDraft },
  error,
  onCommit,
}) {
  const isNewTest = testDraft.mode === 'new';
  const autoFocusId = useSetting('autoFocusId');
  const [submitCount, setSubmitCount] = useState(0);

  async function submitId() {
    await onCommit();
    setSubmitCount(count => count + 1);
  }

  return (
    <TextField
      // A keyboard-mode scanner types over the selection and ends with Return.
      // Mounting the field again readies it for the next scan.
      key={autoFocusId ? `${testDraft.id}-${submitCount}` : undefined}
      autoFocus={autoFocusId && isNewTest}
      selectsAllOnFocus
      onSubmitEditing={submitId}
      label="Appliance ID"
      variant="reading"
      returnKeyType="done"
      value={testDraft.idText}
      onChangeText={idText => updateDraft({ idText })}
      error={error}
      hint={
        !isNewTest &&
        'The ID and details belong to the appliance, so changes show in all its tests.'
      }
      action={
        isNewTest && (
          <ScanButton
            Control={Button}
            variant="outline"
            label="Scan"
            onScan={onCommit}
          />
        )
      }
      {...CODE_INPUT_PROPS}
    />
  );
}
