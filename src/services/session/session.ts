import { createDocumentService } from '../documents/documentService';
import { createOutbox } from '../outbox/outbox';
import { createReportEditor } from '../outbox/reportEditor';
import { createEventDelivery } from '../push/eventDelivery';
import type { PushServiceFactory } from '../push/pushService';
import { createSyncScheduler } from '../sync/syncScheduler';
import { runCleanupSteps } from './cleanup';
import {
  createSessionContext,
  type SessionContextOptions,
  type SessionEndReason,
} from './sessionContext';

export interface SessionOptions extends SessionContextOptions {
  createPushService: PushServiceFactory;
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Opens the user's database and starts their services. It waits for no request. */
export async function openSession(options: SessionOptions) {
  const controller = new AbortController();
  const onRefreshRejected = () => {
    // Before the request rejects, so that the outbox does not record it as the entry's failure.
    abortWork();
    options.onRefreshRejected();
  };
  const context = await createSessionContext({ ...options, onRefreshRejected }, controller.signal);
  const { device, connection, database, queries } = context;
  const outbox = createOutbox(context);
  const sync = createSyncScheduler(context);
  const documents = createDocumentService(context);
  // Starts the due syncs too: at once, on foreground and on reconnect, each after reading the feed.
  const events = createEventDelivery(context, sync, options.createPushService);

  connection.subscribeToReconnect(() => {
    void outbox.sendNow();
    void queries.requestRefresh();
  });
  const unsubscribeFromLifecycle = device.lifecycle.subscribe(isInForeground => {
    if (!isInForeground) return;
    if (connection.isOnline()) void outbox.sendNow();
    else void connection.probeServer();
  });
  controller.signal.addEventListener('abort', unsubscribeFromLifecycle);
  void outbox.sendNow();

  async function runBackgroundTask(): Promise<void> {
    await connection.probeServer();
    await Promise.all([events.processPendingEvents(), outbox.sendNow()]);
    await documents.updateDownloads().catch(context.reportFailure);
  }

  /** Ends every request, timer and subscription of the session. */
  function abortWork() {
    controller.abort();
    queries.client.clear();
  }

  /** The session's files stay. */
  async function closeSession(reason: SessionEndReason): Promise<void> {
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
