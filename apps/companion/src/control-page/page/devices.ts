import { html } from 'lit-html';
import { TRANSPORT_NAMES } from '../../transport-names';
import type { PageState } from '../page-state';
import { act, formatTime, notice, row, section, type View } from './pieces';

function device(
  { id, name, remembered, lastSeen }: PageState['devices'][number],
  { presenter }: PageState,
): View {
  const presenting = presenter?.id === id ? presenter : null;
  const activity = presenting
    ? `Presenting over ${TRANSPORT_NAMES[presenting.transport]}${presenting.displayName ? ` on ${presenting.displayName}` : ''}`
    : `Last connected ${formatTime(lastSeen)}`;
  const revoke = (): Promise<void> =>
    act(
      'DELETE',
      `devices/${encodeURIComponent(id)}`,
      'Revoked. That device must be allowed again before it can draw.',
    );
  return row({
    icon: 'phone-portrait',
    colour: presenting ? 'green' : 'orange',
    title: name,
    detail: `${activity} · ${remembered ? 'Remembered' : 'Allowed until Overmark quits'}`,
    end: html`<button class="danger" aria-label="Revoke ${name}" @click=${revoke}>Revoke</button>`,
  });
}

export const devicesView = (state: PageState): View =>
  section(
    'Devices',
    state.devices.length > 0
      ? state.devices.map((each) => device(each, state))
      : notice(
          'phone-portrait-outline',
          'No devices yet',
          'Connect from your phone, and then allow it here.',
        ),
  );
