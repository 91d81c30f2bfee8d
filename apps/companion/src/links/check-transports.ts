import { once } from 'node:events';
import { listAddresses } from './addresses';
import { notReady } from './transport';
import { brokenBy, TRANSPORTS, type TransportStatus } from './transports';

const CHECK_LIMIT_MS = 3000;

/** How each way to connect stands at this moment. Advertises nothing and leaves nothing running. */
export async function checkTransports(): Promise<{ addresses: string[]; transports: TransportStatus[] }> {
  const checks = Object.values(TRANSPORTS).map(async ({ title, load }) => {
    try {
      const { check } = await load();
      const signal = AbortSignal.timeout(CHECK_LIMIT_MS);
      const silent = once(signal, 'abort').then(() => notReady('The system did not answer in time.'));
      return { title, ...(await Promise.race([silent, check(signal)])) };
    } catch (error) {
      return { title, ...brokenBy(error) };
    }
  });
  return { addresses: listAddresses(), transports: await Promise.all(checks) };
}
