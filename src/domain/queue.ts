export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue that runs one piece of work at a time, in order; a failure does not hold up the next. */
export function createQueue(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
