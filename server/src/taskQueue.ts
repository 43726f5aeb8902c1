/** Returns a function that starts each `task` once the previous one has settled. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previousTask: Promise<void> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
