import type * as Schema from '../../src/networking/generated/api';
import { DEMO_LOGINS, type DemoApiKeys, type DemoLogin } from '../demo/logins';
import { listDemoReports } from '../demo/reports';
import { DEMO_POINTS, DEMO_SYSTEMS } from '../demo/systems';
import { createDocumentFixtures, createReportDocument } from './fixtures/documents';
import {
  createAlarmFixtures,
  createPointFixture,
  createSystemFixture,
} from './fixtures/monitoring';
import { createReportFixture } from './fixtures/reports';

export interface InMemorySession {
  userId: string;
  /** Null once it has been exchanged for tokens. */
  authorizationCode: string | null;
  /** Null before the code exchange and after expiry. */
  accessToken: string | null;
  refreshToken: string;
  pushRegistration: Schema.PushRegistration | null;
}

/** Rows are served as they are stored, except that a system's `openReportCount` is derived. */
export interface InMemoryData {
  seedTimeMs: number;
  pageSize: number;
  apiKeys: DemoApiKeys;
  users: (DemoLogin & { disabled: boolean })[];
  sessions: InMemorySession[];
  systems: Omit<Schema.System, 'openReportCount'>[];
  points: Schema.MeasuringPoint[];
  alarms: Schema.Alarm[];
  documents: Schema.SystemDocument[];
  reports: Schema.Report[];
  events: Schema.FeedEvent[];
  /** By `attachmentRef`. A file without an entry is generated on request. */
  files: Map<string, Uint8Array>;
  /** By point id. A series without an entry is computed on request. */
  readingSeries: Map<string, Schema.ReadingSeries>;
}

export function createInMemoryData(): InMemoryData {
  const seedTimeMs = Date.now();
  const points = DEMO_POINTS.map(point => createPointFixture(point, seedTimeMs));
  const reports = listDemoReports(seedTimeMs).map(report =>
    createReportFixture(report, { points, seedTimeMs }),
  );
  return {
    seedTimeMs,
    pageSize: 25,
    apiKeys: { main: 'main-api-key', second: 'second-api-key', empty: 'empty-api-key' },
    users: Object.values(DEMO_LOGINS).map(login => ({ ...login, disabled: false })),
    sessions: [],
    systems: DEMO_SYSTEMS.map(system => createSystemFixture(system, points)),
    points,
    alarms: DEMO_POINTS.flatMap(point => createAlarmFixtures(point, seedTimeMs)),
    documents: [
      ...DEMO_SYSTEMS.flatMap(system => createDocumentFixtures(system, seedTimeMs)),
      ...reports.filter(report => report.status === 'closed').map(createReportDocument),
    ],
    reports,
    events: [],
    files: new Map(),
    readingSeries: new Map(),
  };
}
