import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNotifications } from '../context/NotificationProvider';
import { applyReadings, applySetup } from '../domain/draft/testerRun';
import {
  DEFAULT_TEST_VOLTAGE,
  formatTestType,
} from '../domain/measurementKinds';
import { getDefaultSetup } from '../domain/testSetups';
import { useQueryData } from './useQueryData';
import { releaseTester } from '../store/devicesSlice';
import { deviceEndpoints } from '../store/endpoints/devices';
import { useCommand } from './useCommand';

/**
 * Controls the tester for a draft. While `run` is set, `displayedDraft` holds
 * the readings so far. `failure` is the last discarded run of this draft.
 */
export function useTesterRun(testDraft) {
  const { run, lastSetup, statuses, isTesterInUse } = useSelector(
    state => state.devices,
  );
  const customSetups = useQueryData(deviceEndpoints.listTestSetups) ?? [];
  const runTester = useCommand(deviceEndpoints.runTester);
  const stopRun = useCommand(
    deviceEndpoints.stopTester,
    'Press Stop on the tester',
  );
  const [failure, setFailure] = useState(null);
  const dispatch = useDispatch();
  const { confirmAction } = useNotifications();

  // Leaving would hide a live test, so the back gesture stops it instead.
  usePreventRemove(run !== null, () => stopRun());

  /** The sequence on the tester sets the voltage, and 500 V can harm a 250 V item. */
  function confirmTestVoltage({ sequenceName }) {
    const row = testDraft.measurements.find(
      ({ testVoltage }) => testVoltage && testVoltage < DEFAULT_TEST_VOLTAGE,
    );
    return (
      !row ||
      confirmAction({
        title: `Does this sequence test at ${row.testVoltage} V?`,
        message: `This appliance is recorded at ${row.testVoltage} V. The tester applies the voltage stored in “${sequenceName}”.`,
        confirmLabel: 'Yes, run it',
      })
    );
  }

  function confirmTestType({ testType }) {
    return (
      testType === testDraft.testType ||
      confirmAction({
        title: `Test it as ${formatTestType(testType)}?`,
        message: `This appliance is set to ${formatTestType(
          testDraft.testType,
        )}, which needs different tests.`,
        confirmLabel: 'Change type and run',
      })
    );
  }

  /** A null `setup` repeats the last. Resolves to the tested draft, or null. */
  async function startRun(setup) {
    const isConfirmed =
      (await confirmTestType(setup ?? lastSetup)) &&
      (await confirmTestVoltage(setup ?? lastSetup));
    if (!isConfirmed) {
      return null;
    }
    setFailure(null);
    const { data: testedDraft = null, error } = await runTester({
      testDraft,
      setup,
    });
    if (error) {
      setFailure({ draftId: testDraft.id, error, isRepeat: setup === null });
    }
    return testedDraft;
  }

  function switchToManual() {
    setFailure(null);
    dispatch(releaseTester());
  }

  return {
    run,
    switchToManual,
    lastSetup,
    customSetups,
    startRun,
    stopRun,
    status: statuses.tester,
    isInUse: isTesterInUse,
    failure: failure?.draftId === testDraft.id ? failure : null,
    setup:
      customSetups.find(({ id }) => id === testDraft.setupId) ??
      (testDraft.testType && getDefaultSetup(testDraft.testType)),
    displayedDraft: run
      ? applyReadings(applySetup(testDraft, run.setup), run.readings)
      : testDraft,
  };
}
