type Enqueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks of one key run one at a time, in order. A rejected task does not stop later ones. */
export function createKeyedQueue(): Enqueue {
  const lastTaskByKey = new Map<string, Promise<unknown>>();

  return (key, task) => {
    const result = (lastTaskByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastTaskByKey.set(key, result);
    return result;
  };
}
