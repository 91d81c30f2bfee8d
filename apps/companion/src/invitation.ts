import { formatAppUrl, formatPairingLink, type PairingLink } from '@overmark/core/protocol/pairing-link';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isEveryAddress, isLoopback, listAddresses, watchAddresses } from './links/addresses';

export interface InvitationState {
  /** Whether phones' browsers may fetch the web build. */
  readonly browser: boolean;
  /** Whether there is any address that another device could reach. */
  readonly reachable: boolean;
  readonly pairingLink: string;
  readonly appUrl: string;
  /** What the QR code holds: one of the two. */
  readonly qrText: string;
}

type Computer = Omit<PairingLink, 'hosts'>;

/** How a phone finds this computer. It follows the network interfaces as they come and go. */
export class Invitation {
  readonly state: StoreApi<InvitationState>;
  readonly close: () => void;
  private addresses: string[];

  constructor(
    private readonly computer: Computer,
    private readonly listenHost: string,
    browser: boolean,
  ) {
    this.addresses = listAddresses(listenHost);
    this.state = createStore(() => this.describe(browser));
    this.close = watchAddresses(listenHost, (addresses) => {
      this.addresses = addresses;
      this.allowBrowsers(this.state.getState().browser);
    });
  }

  allowBrowsers(browser: boolean): void {
    this.state.setState(this.describe(browser));
  }

  private describe(browser: boolean): InvitationState {
    const { addresses, computer, listenHost } = this;
    const [best] = addresses;
    const pairingLink = formatPairingLink({ ...computer, hosts: addresses });
    const ownAddress = isEveryAddress(listenHost) ? '127.0.0.1' : listenHost;
    const appUrl = formatAppUrl(computer, browser && best ? best : ownAddress);
    const reachable = best !== undefined && !isLoopback(best);
    return { browser, reachable, pairingLink, appUrl, qrText: browser ? appUrl : pairingLink };
  }
}
