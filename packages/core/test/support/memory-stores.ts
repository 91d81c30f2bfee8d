import { computerIdOf } from '../../src/protocol/identity';
import type { Device, Devices } from '../../src/session/host/gate';
import type { ConnectedComputer, Pairings } from '../../src/session/phone/connection';

export class MemoryPairings implements Pairings {
  private readonly byId = new Map<string, { token: string | null }>();

  find(key: string) {
    return this.byId.get(computerIdOf(key)) ?? null;
  }

  remember(computer: ConnectedComputer, token: string) {
    this.byId.set(computer.id, { token });
  }

  forgetToken(computerId: string) {
    this.byId.set(computerId, { token: null });
  }
}

export class MemoryDevices implements Devices {
  readonly byToken = new Map<string, Device & { remember: boolean }>();
  private made = 0;

  recognise(token: string) {
    return this.byToken.get(token) ?? null;
  }

  allow(token: string, name: string, remember: boolean) {
    const device = { id: `device-${this.made++}`, name, remember };
    this.byToken.set(token, device);
    return device;
  }

  forget(doomed: (device: Device & { remember: boolean }) => boolean) {
    for (const [token, device] of this.byToken) if (doomed(device)) this.byToken.delete(token);
  }
}
