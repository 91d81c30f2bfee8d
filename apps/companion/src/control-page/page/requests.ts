import type { Answer, ApprovalRequest } from '@overmark/core/session/host/gate';
import { html } from 'lit-html';
import { keyed } from 'lit-html/directives/keyed.js';
import { TRANSPORT_NAMES } from '../../transport-names';
import { act, icon, type View } from './pieces';

/** Long enough to notice that what lies under the pointer is no longer what was read. */
const SETTLE_MS = 1500;

let listed = '';
let settled = false;
let settling: number | undefined;

function card({ code, deviceName, transport, address }: ApprovalRequest): View {
  const answer = (choice: Answer) => () => act('POST', `requests/${code}/${choice}`);
  return html`<div class="card request" role="group" aria-label="Request ${code}">
    <p class="digits">${code.slice(0, 3)} ${code.slice(3)}</p>
    <div class="words">
      <h3><bdi>${deviceName}</bdi></h3>
      <p>Asks to see and draw on this screen. Allow it only if your phone shows these digits.</p>
      <p class="detail">${TRANSPORT_NAMES[transport]}${address && ` · ${address}`}</p>
    </div>
    <div class="buttons">
      <button class="danger" @click=${answer('decline')}>Decline</button>
      <button ?disabled=${!settled} @click=${answer('once')}>Allow once</button>
      <button class="primary" ?disabled=${!settled} @click=${answer('remember')}>Allow and remember</button>
    </div>
  </div>`;
}

/** Whenever the list changes, nothing can be allowed for a moment, so a click never lands on a newcomer. */
export function requestsView(requests: readonly ApprovalRequest[], redraw: () => void): View {
  const codes = requests.map((request) => request.code).join();
  if (codes !== listed) {
    listed = codes;
    settled = false;
    clearTimeout(settling);
    settling = window.setTimeout(() => {
      settled = true;
      redraw();
    }, SETTLE_MS);
  }
  const warning = html`<p class="banner">
    ${icon('warning')} ${requests.length} devices are asking. Anyone can copy a name, so go by the digits.
  </p>`;
  return html`<div class="requests" aria-live="polite">
    ${requests.length > 1 ? warning : null} ${requests.map((request) => keyed(request.code, card(request)))}
  </div>`;
}
