import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';

/** Points the doctor's questions at sockets of the test's own, and so away from this computer's services. */
export async function noDaemons(folder: string) {
  const hangsUp = createServer((socket) => socket.destroy()).unref();
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  const { port } = hangsUp.address() as AddressInfo;
  return {
    ANDROID_ADB_SERVER_PORT: String(port),
    USBMUXD_SOCKET_ADDRESS: `127.0.0.1:${port}`,
    DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${join(folder, 'no-bus')}`,
  };
}
