import type { Transport } from '@overmark/core/protocol/link';
import type { ApprovalRequest, Device } from '@overmark/core/session/host/gate';
import type { Ending } from '@overmark/core/session/peer';
import type { InvitationState } from '../invitation';
import { jsonLine } from './terminal-text';

/** Everything that the running companion prints. */
export interface Reporter {
  say(sentence: string): void;
  ready(invitation: InvitationState, controlUrl: string): void;
  invitationChanged(invitation: InvitationState): void;
  requested(request: ApprovalRequest, needsDigits: boolean): void;
  /** The request went away with no answer. */
  withdrawn(code: string): void;
  connected(device: Device, transport: Transport): void;
  disconnected(device: Device, reason: Ending): void;
}

const print = (event: object): void => console.log(jsonLine(event));

/** For scripts: standard output holds events alone, and sentences go to standard error. */
export const jsonReporter: Reporter = {
  say: (sentence) => console.error(sentence),
  ready: ({ appUrl, pairingLink }, controlUrl) => print({ event: 'ready', appUrl, controlUrl, pairingLink }),
  invitationChanged: ({ appUrl, pairingLink }) => print({ event: 'addresses', appUrl, pairingLink }),
  requested: ({ deviceName, code, transport, address }) =>
    print({ event: 'approval', device: deviceName, code, transport, address }),
  withdrawn: (code) => print({ event: 'withdrawn', code }),
  connected: ({ name }, transport) => print({ event: 'connected', device: name, transport }),
  disconnected: ({ name }, reason) => print({ event: 'disconnected', device: name, reason }),
};
