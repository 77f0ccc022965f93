export interface Job {
  /** Unique among jobs: it is the key of the job's advisory lock. */
  name: string;
  /** A cron pattern, in UTC. */
  schedule: string;
  runTask(): Promise<void>;
}
