import PQueue from 'p-queue';

export async function inParallel<T>(
  items: readonly T[],
  concurrency: number,
  work: (item: T) => Promise<void>,
): Promise<void> {
  await new PQueue({ concurrency }).addAll(items.map((item) => () => work(item)));
}
