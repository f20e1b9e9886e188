import { constants, getPriority, setPriority } from 'node:os';

/**
 * Lowers the scheduling priority of this process and of the programs that it starts, so that the API
 * and page jobs take precedence. A priority that is already lower stays: raising needs privileges.
 */
export function lowerPriority(): void {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
