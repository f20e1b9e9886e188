import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls within one turn of the event loop share a call of `runBatch`,
 * which returns one output per input, in order. A busy process thus makes fewer round trips to the
 * database, and an idle one waits for nothing. No output is cached.
 */
export function batchCalls<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MAX_BATCH_SIZE,
  });
  return (input) => loader.load(input);
}
