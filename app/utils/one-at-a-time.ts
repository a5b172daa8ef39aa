export type TaskLine = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function oneAtATime(): TaskLine {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
