import { html } from 'lit-html';
import type { PageState } from '../page-state';
import { act, notice, row, section, type View } from './pieces';

function code({ reachable, browser, qrImage, appUrl }: PageState['invitation']): View {
  const tryHere = html`<a class="button" href=${appUrl} target="_blank" rel="noreferrer"
    >Open the app here</a
  >`;
  if (!reachable) {
    const help =
      'Join a Wi-Fi network, and start Overmark without --host 127.0.0.1. The QR code then appears here.';
    return html`<div class="qr">${notice('cloud-offline', 'Not on a network', help)}${tryHere}</div>`;
  }
  return html`<div class="qr">
    <img src=${qrImage} alt="QR code for pairing" width="280" height="280" />
    <h3>${browser ? "Scan with your phone's camera" : 'Scan in the Overmark app'}</h3>
    <p>The phone must be on the same network as this computer.</p>
  </div>`;
}

export function connectView({ invitation }: PageState): View {
  const { browser } = invitation;
  const toggle = html`<button
    class="switch"
    role="switch"
    aria-label="Use a phone's browser"
    aria-checked=${browser}
    @click=${() => act('POST', `browser/${browser ? 'off' : 'on'}`)}
  ></button>`;
  return section('Connect', [
    code(invitation),
    row({
      icon: 'globe',
      colour: 'blue',
      title: "Use a phone's browser",
      detail:
        'No app needed. Lasts until Overmark quits. Only for a network that you trust, as others on it could alter the page.',
      end: toggle,
    }),
  ]);
}

export const transportsView = ({ transports }: PageState): View =>
  section(
    'Other ways to connect',
    transports.map(({ title, ready, text }) =>
      row({ icon: ready ? 'checkmark' : 'remove', colour: ready ? 'green' : 'grey', title, detail: text }),
    ),
  );

export function extensionView({ connected, folder }: NonNullable<PageState['extension']>): View {
  const status = row({
    icon: 'extension-puzzle',
    colour: connected ? 'green' : 'grey',
    title: connected ? 'The browser extension is connected' : 'Add the browser extension',
    detail:
      'It lets the phone step through a slideshow in Chrome, Edge or Brave, and shows the slide number.',
  });
  const steps = html`<ol class="steps">
    <li>Open <code>chrome://extensions</code> and turn on Developer mode.</li>
    <li>Choose Load unpacked, and then this folder: <code>${folder}</code></li>
  </ol>`;
  return section('Slides', [status, connected ? null : steps]);
}
