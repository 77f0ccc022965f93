import { useState } from 'react';
import type { Resource } from '../services/resources/resource';
import { useStoredQuery, type RefreshOptions, type StoredQuery } from './useStoredQuery';

interface PagedQuery<Data> extends StoredQuery<Data> {
  /** Shows more stored rows at once, and fetches the pages that they belong to. */
  loadMore: () => void;
}

export function usePagedQuery<Data extends { items: unknown[] }>(
  resource: Resource<Data>,
  pageSize: number,
  options?: RefreshOptions,
): PagedQuery<Data> {
  const resourceId = resource.key.join('/');
  const [extension, setExtension] = useState({ resourceId, rowLimit: pageSize });
  const rowLimit = extension.resourceId === resourceId ? extension.rowLimit : pageSize;
  const query = useStoredQuery(resource, options, rowLimit);

  function loadMore() {
    if (query.data?.items.length === rowLimit)
      setExtension({ resourceId, rowLimit: rowLimit + pageSize });
  }

  return { ...query, loadMore };
}
