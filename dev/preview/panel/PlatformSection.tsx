import { QueryClient, QueryClientProvider, useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useState, type FormEvent } from 'react';
import { PanelSection } from './controls';

const REPORT_POLL_INTERVAL_MS = 5000;

type Item = { id: string } & ({ name: string } | { title: string });

/** Loads a list of the platform API, and keeps one of its items selected. */
function useSelection(path: string | undefined, initialId?: string, refetchInterval?: number) {
  const [requestedId, selectId] = useState(initialId);
  const { data: items = [], refetch } = useQuery({
    queryKey: [path],
    queryFn: async () => (await axios.get<{ items: Item[] }>(`/platform/${path}`)).data.items,
    enabled: path !== undefined,
    refetchInterval,
  });
  const selectedId = (items.find(item => item.id === requestedId) ?? items[0])?.id;
  return { items, selectedId, selectId, refetch };
}

function ItemSelect({
  label,
  selection,
}: {
  label: string;
  selection: ReturnType<typeof useSelection>;
}) {
  const { items, selectedId, selectId } = selection;
  return (
    <select
      aria-label={label}
      value={selectedId ?? ''}
      onChange={event => selectId(event.target.value)}>
      {items.length === 0 && <option value="">No {label.toLowerCase()}</option>}
      {items.map(item => (
        <option key={item.id} value={item.id}>
          {'name' in item ? item.name : item.title}
        </option>
      ))}
    </select>
  );
}

function PlatformForms() {
  const systems = useSelection('systems', 'S-100');
  const points = useSelection(systems.selectedId && `systems/${systems.selectedId}/points`);
  const reports = useSelection('reports?status=submitted', undefined, REPORT_POLL_INTERVAL_MS);
  const [value, setValue] = useState('9.0');
  const action = useMutation({ mutationFn: (runAction: () => Promise<string>) => runAction() });

  async function sendReading(): Promise<string> {
    const readings = [{ pointId: points.selectedId, ts: new Date(), value: Number(value) }];
    const { data } = await axios.post<{ acceptedCount: number }>('/platform/readings', {
      readings,
    });
    return `The server ${data.acceptedCount === 1 ? 'accepted' : 'rejected'} the reading ${value}.`;
  }

  async function closeReport(): Promise<string> {
    await axios.post(`/platform/reports/${reports.selectedId}/close`);
    await reports.refetch();
    return 'The report is closed and has its PDF.';
  }

  function submitForm(event: FormEvent, runAction: () => Promise<string>): void {
    event.preventDefault();
    action.mutate(runAction);
  }

  return (
    <>
      <ItemSelect label="System" selection={systems} />
      <form className="field-row" onSubmit={event => submitForm(event, sendReading)}>
        <ItemSelect label="Measuring point" selection={points} />
        <input
          aria-label="Value"
          type="number"
          step="any"
          required
          value={value}
          onChange={event => setValue(event.target.value)}
        />
        <button className="button filled" disabled={!points.selectedId || action.isPending}>
          Send reading
        </button>
      </form>
      <form className="field-row" onSubmit={event => submitForm(event, closeReport)}>
        <ItemSelect label="Submitted report" selection={reports} />
        <button className="button" disabled={!reports.selectedId || action.isPending}>
          Close report
        </button>
      </form>
      <small role="status">
        {action.error?.message ?? action.data ?? 'A reading outside the limits raises an alarm.'}
      </small>
    </>
  );
}

export function PlatformSection() {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <PanelSection title="Web platform" icon="tower-broadcast">
      <QueryClientProvider client={queryClient}>
        <PlatformForms />
      </QueryClientProvider>
    </PanelSection>
  );
}
