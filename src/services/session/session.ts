import { createDocumentService } from '../documents/documentService';
import { createOutbox } from '../outbox/outbox';
import { createReportEditor } from '../outbox/reportEditor';
import { createEventDelivery } from '../push/eventDelivery';
import type { PushServiceFactory } from '../push/pushService';
import { createSyncScheduler } from '../sync/syncScheduler';
import { runCleanupSteps } from './cleanup';
import { createSessionContext, type SessionContextOptions } from './sessionContext';

export interface SessionOptions extends SessionContextOptions {
  createPushService: PushServiceFactory;
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Opens the user's database and starts their services. It waits for no request. */
export async function openSession(options: SessionOptions) {
  const controller = new AbortController();
  const context = await createSessionContext(options, controller.signal);
  const { device, connection, database, queries } = context;
  const outbox = createOutbox(context);
  const sync = createSyncScheduler(context);
  const documents = createDocumentService(context);
  const events = createEventDelivery(context, sync, options.createPushService);

  function resumeWork() {
    void outbox.sendNow();
    void sync.syncIfDue();
  }

  connection.subscribeToReconnect(() => {
    resumeWork();
    void queries.requestRefresh();
  });
  const unsubscribeFromLifecycle = device.lifecycle.subscribe(isInForeground => {
    if (!isInForeground) return;
    if (connection.isOnline()) resumeWork();
    else void connection.probeServer();
  });
  resumeWork();

  async function runBackgroundTask(): Promise<void> {
    await connection.probeServer();
    await Promise.all([events.catchUp(), outbox.sendNow()]);
  }

  /** Ends every request, timer and subscription of the session. */
  function abortWork() {
    controller.abort();
    unsubscribeFromLifecycle();
    queries.client.clear();
  }

  /** The session's files stay. */
  async function closeSession(reason: 'expired' | 'signedOut'): Promise<void> {
    abortWork();
    await runCleanupSteps([() => events.stopDelivery(reason), database.close]);
  }

  const reportEditor = createReportEditor(context, outbox);
  return {
    ...context,
    outbox,
    reportEditor,
    sync,
    documents,
    events,
    runBackgroundTask,
    abortWork,
    closeSession,
  };
}
