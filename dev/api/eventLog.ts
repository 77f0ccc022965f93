import type * as Schema from '../../src/networking/generated/api';
import { formatTimestamp } from '../demo/time';
import type { InMemoryData } from './data';
import { findById } from './http';

type FeedEvent = Schema.FeedEvent;

export type EventLog = ReturnType<typeof createEventLog>;

export function createEventLog(data: InMemoryData) {
  const listeners = new Set<() => void>();

  function appendEvent(
    fields: Pick<FeedEvent, 'type' | 'systemId'> & Partial<FeedEvent>,
  ): FeedEvent {
    const system = findById(data.systems, 'system', fields.systemId);
    const event = {
      id: String(data.events.length + 1),
      systemStatus: system.status,
      title: system.name,
      body: '',
      createdAt: formatTimestamp(),
      shouldNotify: false,
      ...fields,
    };
    data.events.push(event);
    listeners.forEach(listener => listener());
    return event;
  }

  /** Resolves on the next event, after `timeoutMs`, or when `signal` aborts. */
  function waitForEvent(timeoutMs: number, signal: AbortSignal): Promise<void> {
    if (signal.aborted || timeoutMs === 0) return Promise.resolve();
    return new Promise(resolve => {
      const timer = setTimeout(stopWaiting, timeoutMs);
      function stopWaiting() {
        clearTimeout(timer);
        listeners.delete(stopWaiting);
        signal.removeEventListener('abort', stopWaiting);
        resolve();
      }
      listeners.add(stopWaiting);
      signal.addEventListener('abort', stopWaiting);
    });
  }

  return { appendEvent, waitForEvent };
}
