import type { Dependencies } from '../dependencies.js';
import { createRouter } from '../http/router.js';
import { createAlarmsRouter } from './alarms/handlers.js';
import { createEventsRouter } from './events/handlers.js';
import { createReadingsRouter } from './readings/handlers.js';
import { createSystemsRouter } from './systems/handlers.js';

export function createMonitoringRouter(dependencies: Dependencies) {
  return createRouter()
    .route('/', createSystemsRouter())
    .route('/', createReadingsRouter())
    .route('/', createAlarmsRouter())
    .route('/', createEventsRouter(dependencies));
}
