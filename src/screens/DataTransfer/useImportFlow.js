import { useState } from 'react';
import { CANCELLED_ERROR_CODE } from '../../domain/UserFacingError';
import { detectColumnMapping } from '../../formats/register/columnMapping';
import {
  getUserMessage,
  useCommand,
  useLongCommand,
} from '../../hooks/useCommand';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { transferEndpoints } from '../../store/endpoints/transfer';

/** The state of an import. `stage` goes 'file', 'columns', 'preview', 'done'. */
export function useImportFlow() {
  const importMappings = useSetting('importMappings');
  const currentSiteId = useSetting('currentSiteId');
  const updateSettings = useUpdateSettings();
  const [state, setState] = useState({ stage: 'file' });
  const pickFile = useCommand(transferEndpoints.pickFile, 'File not opened');
  const [readRegisterFile, readingTask] = useLongCommand(
    transferEndpoints.readRegisterFile,
  );
  const [planImport, planningTask] = useLongCommand(
    transferEndpoints.planImport,
    'File not checked',
  );
  const [commitImport, commitTask] = useLongCommand(
    transferEndpoints.commitImport,
    'Nothing was imported',
  );
  const updateState = changes =>
    setState(previousState => ({ ...previousState, ...changes }));

  async function chooseFile() {
    const { data: pickedFile } = await pickFile();
    if (!pickedFile) {
      return;
    }
    const { data: register, error } = await readRegisterFile({ pickedFile });
    if (register) {
      const mapping = Object.hasOwn(importMappings, register.headerKey)
        ? importMappings[register.headerKey]
        : detectColumnMapping(register);
      setState({ stage: 'columns', register, mapping, defaultSiteId: null });
    } else if (error.code !== CANCELLED_ERROR_CODE) {
      setState({ stage: 'file', fileError: getUserMessage(error) });
    }
  }

  function correctMapping(mapping) {
    updateState({ mapping });
    updateSettings({
      importMappings: {
        ...importMappings,
        [state.register.headerKey]: mapping,
      },
    });
  }

  async function previewImport() {
    const { register, mapping, defaultSiteId } = state;
    const { data: plan } = await planImport({
      register,
      mapping,
      defaultSiteId,
    });
    if (plan) {
      updateState({ stage: 'preview', plan });
    }
  }

  async function applyImport() {
    const { data: summary } = await commitImport({ plan: state.plan });
    if (summary) {
      if (state.plan.newSites.length === 1) {
        updateSettings({
          currentSiteId: currentSiteId ?? state.plan.newSites[0].id,
        });
      }
      setState({
        stage: 'done',
        summary,
        skippedRowCount: state.plan.preview.skippedRows.length,
      });
    }
  }

  return {
    ...state,
    task: readingTask ?? planningTask ?? commitTask,
    chooseFile,
    correctMapping,
    previewImport,
    applyImport,
    setDefaultSiteId: defaultSiteId => updateState({ defaultSiteId }),
    showColumns: () => updateState({ stage: 'columns' }),
  };
}
