import { createStore } from 'zustand/vanilla';
import { StorageFullError } from '../../utils/files';
import { UndecodableImageError } from './compression';

type ActivityType = 'capture' | 'burst' | 'import' | 'attach';

export interface DraftActivity {
  type: ActivityType;
  completedCount: number;
  /** Zero until it is known. */
  totalCount: number;
  /** The activity ends after its current photo. */
  isStopping: boolean;
}

export type DraftFailure =
  | { type: 'skippedFiles'; count: number }
  | { type: ActivityType | 'edit' | 'storageFull' | 'undecodable' };

interface DraftState {
  activity: DraftActivity | null;
  failure: DraftFailure | null;
}

/** Runs one activity at a time, and publishes its progress and failure in `store`. */
export function createActivityRunner() {
  const store = createStore<DraftState>(() => ({ activity: null, failure: null }));

  function updateActivity(changes: Partial<DraftActivity>) {
    store.setState(({ activity }) => ({ activity: activity && { ...activity, ...changes } }));
  }

  /** Ignores a call during another activity, such as the second tap of a double tap. */
  async function runActivity(type: ActivityType, runTask: () => Promise<void>): Promise<void> {
    if (store.getState().activity) return;
    const activity = { type, completedCount: 0, totalCount: 0, isStopping: false };
    store.setState({ activity, failure: null });
    try {
      await runTask();
    } catch (error) {
      store.setState({ failure: classifyError(error, type) });
    } finally {
      store.setState({ activity: null });
    }
  }

  /** Sequential, because a decoded photo can occupy 190 MB. */
  async function processItems<Item>(items: Item[], processItem: (item: Item) => Promise<void>) {
    updateActivity({ totalCount: items.length });
    for (const [index, item] of items.entries()) {
      await processItem(item);
      updateActivity({ completedCount: index + 1 });
      if (store.getState().activity?.isStopping) return;
    }
  }

  return {
    store,
    runActivity,
    processItems,
    stopActivity: () => updateActivity({ isStopping: true }),
  };
}

function classifyError(error: unknown, activityType: ActivityType): DraftFailure {
  if (error instanceof StorageFullError) return { type: 'storageFull' };
  return { type: error instanceof UndecodableImageError ? 'undecodable' : activityType };
}
