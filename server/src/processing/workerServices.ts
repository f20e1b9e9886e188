import type { WorkerConfig } from '../config.js';
import type { Resources } from '../openResources.js';
import type { JobConsumer } from './jobConsumer.js';
import type { Readers } from './readers.js';

/** Everything that a processing attempt may use. */
export interface WorkerServices extends Resources, Readers {
  config: WorkerConfig;
  jobConsumer: JobConsumer;
}
