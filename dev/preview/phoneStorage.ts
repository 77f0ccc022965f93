import { openDB, type DBSchema } from 'idb';
import type { Bytes, PhoneState } from '../fakes/phoneState';

interface PhoneSchema extends DBSchema {
  settings: { key: 'phone'; value: Omit<PhoneState, 'files'> };
  files: { key: string; value: { path: string; bytes: Bytes } };
}

/** Keeps the phone in IndexedDB, so that reloading the page is a relaunch of the app. */
export async function openPhoneStorage() {
  // The standalone preview has another server, so it gets another phone.
  const database = await openDB<PhoneSchema>(`doseline-${import.meta.env.MODE}`, 1, {
    upgrade: newDatabase => {
      newDatabase.createObjectStore('settings');
      newDatabase.createObjectStore('files', { keyPath: 'path' });
    },
  });
  const savedSettings = await database.get('settings', 'phone');
  const fileRecords = await database.getAll('files');
  let savedFiles: PhoneState['files'] = new Map(fileRecords.map(file => [file.path, file.bytes]));

  /** Writes only the files that changed. IndexedDB runs the transactions in order. */
  async function saveState({ files, ...settings }: PhoneState): Promise<void> {
    const transaction = database.transaction(['settings', 'files'], 'readwrite');
    const fileStore = transaction.objectStore('files');
    const writes: Promise<unknown>[] = [transaction.objectStore('settings').put(settings, 'phone')];
    for (const path of savedFiles.keys()) {
      if (!files.has(path)) writes.push(fileStore.delete(path));
    }
    for (const [path, bytes] of files) {
      if (savedFiles.get(path) !== bytes) writes.push(fileStore.put({ path, bytes }));
    }
    savedFiles = files;
    transaction.commit();
    await Promise.all([...writes, transaction.done]);
  }

  return { savedState: { ...savedSettings, files: savedFiles }, saveState };
}
