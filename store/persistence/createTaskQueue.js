/** Returns enqueue(task), which runs tasks one at a time and resolves to the task's result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
