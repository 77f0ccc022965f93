import type { Dependencies } from '../dependencies.js';
import { createRouter } from '../http/router.js';

/** Documents, reports, photos, measurements and sync. */
export function createRecordsRouter(_dependencies: Dependencies) {
  return createRouter();
}
