import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './controls';
import { renderApp } from './renderApp';
import { findServerReport } from './serverReports';
import type { TestOptions } from './startServices';

/** Renders the app, completes a sync, and shows the Reports tab. */
export async function openReportList(options?: TestOptions) {
  const app = await renderApp(options);
  await app.session?.sync.syncNow();
  await pressControl(/^Reports/, 'tab');
  return app;
}

/** `serverReport` is the in-memory server's row, which a test can read and change. */
export async function openReport(reportId: string, options?: TestOptions) {
  const app = await openReportList(options);
  const serverReport = findServerReport(app.server, reportId);
  await pressControl(new RegExp(`^${serverReport?.title},`));
  await screen.findByRole('heading', { name: 'Findings' });
  return { ...app, serverReport };
}

export function typeFindings(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Findings'), text);
}
