import type { SessionContext } from '../session/sessionContext';

// PLACEHOLDER
export function createDocumentService(_context: SessionContext) {
  return {};
}
