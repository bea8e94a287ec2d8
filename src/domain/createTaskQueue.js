/**
 * Returns `enqueueTask(task)`, which runs asynchronous tasks one at a time and
 * settles as its task does. A rejected task does not stop later ones.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const runTask = () => task();
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}
