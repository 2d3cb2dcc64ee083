/** @typedef {<Result>(task: () => Result | Promise<Result>) => Promise<Result>} RunExclusive */

/** @returns {RunExclusive} Runs tasks one at a time, in call order. It is not reentrant. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
