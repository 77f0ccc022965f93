import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import type { TestOptions } from './startServices';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Renders the app, completes a sync, and shows the Reports tab. */
export async function openReportList(options?: TestOptions) {
  const app = await renderApp(options);
  await app.session?.sync.syncNow();
  await pressControl(/^Reports/, 'tab');
  const getServerReport = (id: string) => app.server.data.reports.find(report => report.id === id);
  return { ...app, getServerReport };
}

/** `serverReport` is the in-memory server's row, which a test can read and change. */
export async function openReport(reportId: string, options?: TestOptions) {
  const app = await openReportList(options);
  const serverReport = app.getServerReport(reportId);
  await pressControl(new RegExp(`^${serverReport?.title},`));
  await screen.findByRole('heading', { name: 'Findings' });
  return { ...app, serverReport };
}

export function typeFindings(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Findings'), text);
}
