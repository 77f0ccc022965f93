import { pressControl } from './controls';
import { renderApp } from './renderApp';
import type { TestOptions } from './startServices';

/** Renders the app, completes a sync, and shows the documents of "Main pool". */
export async function openDocumentList(options?: TestOptions) {
  const app = await renderApp(options);
  await app.session?.sync.syncNow();
  await pressControl(/^Main pool,/);
  await pressControl('Documents', 'tab');
  return app;
}

export async function pressDocumentMenuItem(title: string, itemLabel: string): Promise<void> {
  await pressControl(`Menu for ${title}`);
  await pressControl(itemLabel);
}
