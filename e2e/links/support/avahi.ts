// Avahi as an independent mDNS client, and as the stand-in for a phone's own browser.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Browser } from '../../../apps/phone/src/api/links/discovery';
import { until } from '../../support/until';
import type { Namespace } from './namespace';

export async function startAvahi(inside: Namespace, folder: string) {
  const env = {
    DBUS_SYSTEM_BUS_ADDRESS: await inside.startBus(folder),
    PATH: `${process.env.PATH}:/usr/sbin`,
  };
  const files = {
    // The daemon insists on a user of its own, and a user namespace has only one.
    passwd: 'root:x:0:0::/:/bin/false\navahi:x:0:0::/:/bin/false\n',
    group: 'root:x:0:\navahi:x:0:\n',
    conf: '[server]\nuse-ipv6=no\n[wide-area]\nenable-wide-area=no\n[publish]\ndisable-publishing=yes\n',
  };
  for (const [name, text] of Object.entries(files)) await writeFile(join(folder, name), text);
  for (const name of ['passwd', 'group']) inside.run('mount', '--bind', join(folder, name), `/etc/${name}`);
  const flags = ['--no-drop-root', '--no-chroot', '--no-rlimits', '--file', join(folder, 'conf')];
  let log = '';
  inside.start(['avahi-daemon', ...flags], env).stderr.on('data', (text) => (log += text));
  await until('avahi-daemon', () => log.includes('Network interface enumeration completed'));

  /** A record is named by its interface too, so that each interface's answer can be told apart. */
  const browser: Browser = ({ found, lost }) => {
    const child = inside.start(
      ['avahi-browse', '--resolve', '--parsable', '--no-db-lookup', '_overmark._tcp'],
      env,
    );
    const lines = createInterface({ input: child.stdout }).on('line', (line) => {
      const [event, where, , service, , , , address, port, ...text] = line.split(';');
      const name = `${where} ${service}`;
      const txt = Object.fromEntries(
        [...text.join(';').matchAll(/"(\w+)=([^"]*)"/g)].map(([, key, value]) => [key, value]),
      );
      if (event === '=') found({ name, addresses: [address!], port: Number(port), txt });
      if (event === '-') lost(name);
    });
    return () => {
      lines.close();
      child.kill();
    };
  };
  return browser;
}
