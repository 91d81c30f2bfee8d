import type { Transport } from '@overmark/core/protocol/link';
import type { ApprovalRequest, Device } from '@overmark/core/session/host/gate';
import type { AllowedDevice } from '../devices/device-store';
import type { InvitationState } from '../invitation';
import type { LibraryItem } from '../library/library';
import type { TransportStatus } from '../links/transports';

/** Everything that the control page shows. It is sent whole after each change. */
export interface PageState {
  readonly computerName: string;
  readonly invitation: InvitationState & { readonly qrImage: string };
  readonly requests: readonly ApprovalRequest[];
  readonly presenter:
    (Device & { readonly transport: Transport; readonly displayName: string | null }) | null;
  readonly devices: readonly AllowedDevice[];
  /** Why the phone cannot see this screen, as a sentence. */
  readonly liveViewProblem: string | null;
  readonly transports: readonly TransportStatus[];
  readonly library: { readonly items: readonly LibraryItem[]; readonly problem: string | null };
  readonly extension: { readonly folder: string; readonly connected: boolean };
}
