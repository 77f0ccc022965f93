import type { Dependencies } from '../dependencies.js';
import { createRouter } from '../http/router.js';

/** Systems, readings, alarms and events. */
export function createMonitoringRouter(_dependencies: Dependencies) {
  return createRouter();
}
