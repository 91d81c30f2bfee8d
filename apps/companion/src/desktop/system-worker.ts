import { parentPort, workerData } from 'node:worker_threads';
import type { JobReply, JobRequest, SystemName } from './system-thread';

const jobs: object =
  (workerData as SystemName) === 'windows' ? await import('./windows/jobs') : await import('./macos/jobs');

parentPort?.on('message', ({ name, args }: JobRequest) => {
  try {
    const result: unknown = Reflect.apply(Reflect.get(jobs, name), undefined, args);
    parentPort?.postMessage({ result } satisfies JobReply, result instanceof ArrayBuffer ? [result] : []);
  } catch (error) {
    parentPort?.postMessage({ error } satisfies JobReply);
  }
});
