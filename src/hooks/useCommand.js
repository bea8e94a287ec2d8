import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useNotifications } from '../context/NotificationProvider';
import { CANCELLED_ERROR_CODE } from '../domain/UserFacingError';

/** Exception text is never shown: an unexpected error gets general advice. */
export function getUserMessage(error) {
  return (
    error.userMessage ??
    'Something went wrong. Check that the phone has free storage, then try again.'
  );
}

/**
 * Returns `runCommand(argument)`, which runs a mutation and resolves to
 * `{ data }` or `{ error }`. With `errorTitle`, a failure also shows a toast,
 * unless its code is `handledCode`.
 */
export function useCommand(
  endpoint,
  errorTitle,
  handledCode = CANCELLED_ERROR_CODE,
) {
  const dispatch = useDispatch();
  const { showToast, hideToast } = useNotifications();

  return async function runCommand(argument) {
    // The error of an earlier attempt must not stay up beside this one's result.
    hideToast(errorTitle);
    const result = await dispatch(
      endpoint.initiate(argument, { track: false }),
    );
    if (errorTitle && result.error && result.error.code !== handledCode) {
      showToast(errorTitle, {
        tone: 'fail',
        message: getUserMessage(result.error),
      });
    }
    return result;
  };
}

/**
 * Like useCommand, for a workflow that takes `onProgress` and `signal`. Returns
 * `[runTask, task]`; while it runs, `task` is `{ progress, cancel }`.
 */
export function useLongCommand(endpoint, errorTitle) {
  const runCommand = useCommand(endpoint, errorTitle);
  const [task, setTask] = useState(null);

  async function runTask(options) {
    const controller = new AbortController();
    const reportProgress = progress =>
      setTask({ progress, cancel: () => controller.abort() });
    reportProgress(0);
    const result = await runCommand({
      ...options,
      signal: controller.signal,
      onProgress: reportProgress,
    });
    setTask(null);
    return result;
  }

  return [runTask, task];
}
