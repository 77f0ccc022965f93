import { listAlarms } from '../../database/alarmRepository';
import type { Transaction } from '../../database/database';
import { listEntries, type OutboxEntry } from '../../database/outboxRepository';
import { readReport } from '../../database/reportRepository';
import type { Alarm, Report } from '../../networking/generated/api';

const ALARM_LOOKUP_LIMIT = 200;

export interface UnsentAcknowledgement {
  entry: OutboxEntry;
  /** Undefined when the alarm has ended and is no longer stored. */
  alarm: Alarm | undefined;
}

export interface UnsentReport {
  report: Report;
  entries: OutboxEntry[];
}

/** Groups the outbox by the alarm or report that its entries change. */
export async function readUnsentSubjects(transaction: Transaction) {
  const entries = await listEntries(transaction);
  const alarmEntries = entries.filter(entry => entry.operation.type === 'acknowledgeAlarm');
  const systemIds = alarmEntries.map(entry => entry.systemId);
  const alarms = await listAlarms(transaction, { systemIds }, ALARM_LOOKUP_LIMIT);
  const acknowledgements = alarmEntries.map<UnsentAcknowledgement>(entry => ({
    entry,
    alarm: alarms.find(alarm => alarm.id === entry.subjectId),
  }));

  const reports: UnsentReport[] = [];
  for (const subjectId of new Set(entries.map(entry => entry.subjectId))) {
    const report = await readReport(transaction, subjectId);
    if (!report) continue;
    reports.push({ report, entries: entries.filter(entry => entry.subjectId === subjectId) });
  }
  return { acknowledgements, reports };
}
