import { constants, getPriority, setPriority } from 'node:os';

/**
 * Lowers the scheduling priority of a process, by default this one, so that the API and page jobs
 * take precedence over media work. A priority that is already lower stays: raising needs privileges.
 */
export function lowerPriority(processId = process.pid): void {
  setPriority(processId, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
