/** Rejects when the work takes longer than anybody should wait for it. */
export function within<Result>(limitMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('That took too long. Try again.')), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
