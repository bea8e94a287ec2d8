import { useState } from 'react';

/**
 * Selects a field's whole text through its `selection` prop. React Native's own
 * selectTextOnFocus is unsafe for readings: Android selects again at the field's
 * next layout, so the second key replaces the first, and iOS skips it on autoFocus.
 */
export function useSelectAll() {
  const [selection, setSelection] = useState();

  /** The tap that gave focus may move the caret afterwards, so the request repeats. */
  function onSelectionChange({ nativeEvent }) {
    const { start, end } = nativeEvent.selection;
    setSelection(request =>
      request && (start !== 0 || end !== request.end)
        ? { ...request }
        : undefined,
    );
  }

  return {
    selectionProps: { selection, onSelectionChange },
    selectAll: text =>
      setSelection(text ? { start: 0, end: text.length } : undefined),
    releaseSelection: () => setSelection(undefined),
  };
}
