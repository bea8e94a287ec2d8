/**
 * A reply that a driver is waiting for. `promise` settles once, through
 * `resolve`, `reject` or the timeout.
 */
export function createPendingReply() {
  let timer = null;
  const reply = {
    isSettled: false,

    cancelTimeout: () => clearTimeout(timer),

    /** Replaces any running timeout with one that rejects with `createError()`. */
    restartTimeout(timeoutMs, createError) {
      reply.cancelTimeout();
      timer = setTimeout(() => reply.reject(createError()), timeoutMs);
    },
  };
  reply.promise = new Promise((resolve, reject) => {
    const createSettler = settle => outcome => {
      reply.isSettled = true;
      reply.cancelTimeout();
      settle(outcome);
    };
    reply.resolve = createSettler(resolve);
    reply.reject = createSettler(reject);
  });
  return reply;
}
