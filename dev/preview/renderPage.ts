import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './fonts.css';

/** Loads the fonts first, because a phone has them from the first frame. */
export async function renderPage(content: ReactNode): Promise<void> {
  await Promise.all([...document.fonts].map(font => font.load()));
  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'root';
  createRoot(container).render(content);
}
