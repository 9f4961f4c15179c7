/**
 * Calls `write` at most once per `intervalMs`: at once when idle, else at the end of the interval.
 * lodash's throttle cannot serve, because callers need the result of the trailing write.
 */
export function createThrottledWriter(write, intervalMs) {
  const resolvers = [];
  let intervalTimer = null;

  function settleRequests(result) {
    resolvers.splice(0).forEach((resolve) => resolve(result));
  }

  function flushRequests() {
    intervalTimer = null;
    if (resolvers.length === 0) return;
    settleRequests(write());
    intervalTimer = setTimeout(flushRequests, intervalMs);
  }

  return {
    /** Settles with the first write that starts after this call. */
    requestWrite() {
      return new Promise((resolve) => {
        resolvers.push(resolve);
        if (intervalTimer === null) flushRequests();
      });
    },

    /** Cancels the trailing write. Waiting requests settle with the promise `replacement`. */
    cancelWrite(replacement) {
      clearTimeout(intervalTimer);
      intervalTimer = null;
      settleRequests(replacement);
    },
  };
}
