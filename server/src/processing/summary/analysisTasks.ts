import workerpool from 'workerpool';
import { describeItem } from './describeItem.js';

const tasks = { describeItem };
export type AnalysisTasks = typeof tasks;

workerpool.worker(tasks);
