const SYSTEM_ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$/;
const LABEL_PATTERN = /^sys:\s*(.*)$/i;
/** Captures the path, the query and the fragment. */
const URL_PATTERN = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?(\?[^\s#]*)?(?:#(\S*))?$/i;
const PATH_PATTERN = /^(?:[^?]*\/)?systems?\/([^/?]+)/i;
const QUERY_PATTERN = /^[^?]*\?(?:.*&)?system_?id=([^&]+)/i;

function decodeComponent(component: string): string | undefined {
  try {
    return decodeURIComponent(component);
  } catch {
    return undefined;
  }
}

function findIdInRoute(route: string): string | undefined {
  return (QUERY_PATTERN.exec(route) ?? PATH_PATTERN.exec(route))?.[1];
}

function findIdInUrl(url: string): string | undefined {
  const [, path = '', query = '', fragment = ''] = URL_PATTERN.exec(url) ?? [];
  // A single-page web platform keeps its route in the fragment.
  const component = findIdInRoute(fragment) ?? findIdInRoute(path + query);
  return component && decodeComponent(component);
}

/**
 * Returns the system id in `sys:<id>` or in a platform URL, otherwise null. The URL's host is
 * ignored: only the id is used, and only with the app's own server.
 */
export function parseSystemId(payload: string): string | null {
  const text = payload.trim();
  const systemId = LABEL_PATTERN.exec(text)?.[1] ?? findIdInUrl(text) ?? '';
  return SYSTEM_ID_PATTERN.test(systemId) ? systemId : null;
}
