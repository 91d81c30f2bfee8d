import { Worker } from 'node:worker_threads';

export type SystemName = 'windows' | 'macos';
export interface JobRequest {
  readonly name: string;
  readonly args: readonly unknown[];
}
export type JobReply = { readonly result: unknown } | { readonly error: unknown };

type AnyJobs<Jobs> = Record<keyof Jobs, (...args: never[]) => unknown>;

/**
 * Runs slow system calls away from ink, one at a time and in order. It is a thread of our own, not
 * Node's pool, because a device context or an autorelease pool must end on the thread that began it.
 */
export class SystemThread<Jobs extends AnyJobs<Jobs>> {
  private readonly worker: Worker;
  private readonly waiting: ((reply: JobReply) => void)[] = [];
  private ended: JobReply | null = null;
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(system: SystemName) {
    this.worker = new Worker(new URL('./system-worker.js', import.meta.url), { workerData: system });
    this.worker.on('message', (reply: JobReply) => this.waiting.shift()?.(reply));
    this.worker.on('error', (error) => {
      this.ended = { error };
      for (const answer of this.waiting.splice(0)) answer(this.ended);
    });
  }

  async run<Name extends keyof Jobs & string>(
    name: Name,
    ...args: Parameters<Jobs[Name]>
  ): Promise<ReturnType<Jobs[Name]>> {
    const job = new Promise<JobReply>((answer) => {
      if (this.ended) return answer(this.ended);
      this.waiting.push(answer);
      this.worker.postMessage({ name, args } satisfies JobRequest);
    });
    this.lastJob = job;
    const reply = await job;
    if ('error' in reply) throw reply.error;
    return reply.result as ReturnType<Jobs[Name]>;
  }

  /** Waits for the job in hand: a thread must not be ended inside a foreign call. */
  async close(): Promise<void> {
    this.ended ??= { error: new Error('The desktop is closed.') };
    await this.lastJob;
    await this.worker.terminate();
  }
}
