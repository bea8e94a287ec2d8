import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { findApplianceIdError } from '../domain/applianceIds';
import { hasDraftResults } from '../domain/draft/testDraft';
import { isSameText } from '../domain/text';
import { draftEndpoints } from '../store/endpoints/drafts';
import { setTestDraft } from '../store/testDraftSlice';
import { useCommand } from './useCommand';
import { useIdConflictDialogs } from './useIdConflictDialogs';

const TYPING_PAUSE_MS = 400;

function hasTypedDetails({
  applianceUuid,
  make,
  model,
  serial,
  applianceNotes,
}) {
  return !applianceUuid && Boolean(make || model || serial || applianceNotes);
}

/**
 * Looks up the ID field after a pause in typing, and a route's `scannedId` at
 * once. Returns `commitId(text)`, which also asks any necessary question and
 * resolves to 'unchanged' (the same appliance), 'switched' or 'cancelled'.
 */
export function useApplianceIdLookup({
  id: displayedDraftId,
  mode,
  idText,
  applianceId: committedId,
}) {
  const store = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const scannedId = useRoute().params?.scannedId;
  const { askForTarget, askToKeepResults } = useIdConflictDialogs();
  const lookUpId = useCommand(
    draftEndpoints.lookUpApplianceId,
    'ID not checked',
  );
  const switchAppliance = useCommand(
    draftEndpoints.switchAppliance,
    'Appliance not loaded',
  );

  const getDraft = () => store.getState().testDrafts.new;
  const setFields = fields =>
    store.dispatch(setTestDraft({ ...getDraft(), ...fields }));

  function revertIdText() {
    setFields({ idText: getDraft().applianceId });
    return 'cancelled';
  }

  async function applyTarget(target, applianceId) {
    const testDraft = getDraft();
    const hasResults = hasDraftResults(testDraft);
    const shouldKeepResults =
      hasResults &&
      (await askToKeepResults({
        previousId: testDraft.applianceId,
        applianceId,
      }));
    if (shouldKeepResults === null) {
      return revertIdText();
    }
    if (
      !target.applianceUuid &&
      !testDraft.applianceUuid &&
      (shouldKeepResults || !hasResults)
    ) {
      setFields({ applianceId });
      return 'unchanged';
    }
    const locationName =
      target.siteId === testDraft.siteId ? testDraft.locationName : undefined;
    const { error } = await switchAppliance({
      ...target,
      applianceId,
      locationName,
      shouldKeepResults,
    });
    return error ? 'cancelled' : 'switched';
  }

  async function resolveId({ canAsk }) {
    const { siteId, idText: requestedText } = getDraft();
    const applianceId = requestedText.trim();
    const { data: matches } = await lookUpId({ siteId, applianceId });
    const testDraft = getDraft();
    if (
      !matches ||
      testDraft?.idText !== requestedText ||
      findApplianceIdError(applianceId)
    ) {
      return 'cancelled';
    }
    const { ownAppliance, foreignAppliances } = matches;
    const applianceUuid = ownAppliance?.id ?? null;
    if (
      isSameText(applianceId, testDraft.applianceId) &&
      applianceUuid === testDraft.applianceUuid
    ) {
      if (!ownAppliance && applianceId !== testDraft.applianceId) {
        setFields({ applianceId });
      }
      return 'unchanged';
    }
    const hasConflict = ownAppliance
      ? ownAppliance.siteId !== siteId
      : foreignAppliances.length > 0;
    if (
      !canAsk &&
      (hasConflict || hasDraftResults(testDraft) || hasTypedDetails(testDraft))
    ) {
      return 'cancelled';
    }
    const target = hasConflict
      ? await askForTarget({ applianceId, siteId, ...matches })
      : { siteId, applianceUuid };
    return target ? applyTarget(target, applianceId) : revertIdText();
  }

  async function commitId(text) {
    // An edit's ID relabels its appliance; it never selects another.
    if (mode === 'edit') {
      return 'unchanged';
    }
    if (text !== undefined) {
      setFields({ idText: text });
    }
    const result = await resolveId({ canAsk: true });
    // A lookup that was already running may have switched the appliance meanwhile.
    return getDraft()?.id === displayedDraftId ? result : 'switched';
  }

  const resolveSilently = useEffectEvent(() => resolveId({ canAsk: false }));
  useEffect(() => {
    if (isFocused && mode === 'new' && idText.trim() !== committedId) {
      const timeoutId = setTimeout(() => resolveSilently(), TYPING_PAUSE_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isFocused, mode, idText, committedId]);

  const consumeScannedId = useEffectEvent(() => {
    navigation.setParams({ scannedId: undefined });
    commitId(scannedId);
  });
  useEffect(() => {
    if (scannedId) {
      consumeScannedId();
    }
  }, [scannedId]);

  return commitId;
}
