import { styleText } from 'node:util';
import type { Ending } from '@overmark/core/session/peer';
import QRCode from 'qrcode';
import type { InvitationState } from '../invitation';
import { TRANSPORT_NAMES } from '../transport-names';
import type { Reporter } from './reporter';
import { quoteName } from './terminal-text';

const ENDINGS: Partial<Record<Ending, string>> = {
  left: 'has left',
  replaced: 'was replaced by another device',
  silent: 'has stopped answering',
  malformed: 'was disconnected: it sent a message that made no sense',
  oversized: 'was disconnected: it sent a message that was too large',
  tampered: 'was disconnected: a message from it had been altered on the way',
};

const bold = (text: string): string => (process.stdout.isTTY ? styleText('bold', text) : text);

function howToScan({ browser, reachable }: InvitationState): string {
  if (!reachable) return 'No phone can reach this computer over a network at present.';
  return browser
    ? "Scan this with your phone's camera. The phone must be on the same network."
    : 'Scan this in the Overmark app. With no app, choose "Use a phone\'s browser" on the control page.';
}

function printCode(invitation: InvitationState): void {
  const options = { type: 'terminal', small: true, errorCorrectionLevel: 'L' } as const;
  // The callback runs at once, which keeps the lines in order.
  QRCode.toString(invitation.qrText, options, (_error, code) =>
    console.log(`\n${code}${howToScan(invitation)}`),
  );
}

/** For a person at a terminal. */
export const textReporter: Reporter = {
  say: (sentence) => console.log(sentence),
  ready(invitation, controlUrl) {
    printCode(invitation);
    console.log(`\n${bold('Control page')}  ${controlUrl}`);
    console.log(`${bold('App')}           ${invitation.appUrl}`);
    console.log('\nType c and Enter to clear the screen, or q and Enter to quit.');
  },
  invitationChanged: printCode,
  requested({ deviceName, code, transport, address }, needsDigits) {
    const from = `${TRANSPORT_NAMES[transport]}${address ? `, ${address}` : ''}`;
    const type = (letter: string): string => bold(needsDigits ? `${letter} ${code}` : letter);
    console.log(
      `\n${bold(code)}  A device (${from}) asks to see and draw on this screen: ${quoteName(deviceName)}`,
    );
    if (needsDigits)
      console.log('It is not the only one to have asked, so your answer must name its digits.');
    console.log(
      `If your phone shows these digits, type ${type('r')} to allow and remember it, or ${type('y')} to allow it once. ` +
        `Otherwise type ${type('n')}.`,
    );
  },
  withdrawn: (code) => console.log(`${code} is no longer waiting.`),
  connected: ({ name }, transport) =>
    console.log(`Presenting over ${TRANSPORT_NAMES[transport]}: ${quoteName(name)}`),
  disconnected: ({ name }, reason) =>
    console.log(`${quoteName(name)} ${ENDINGS[reason] ?? 'has disconnected'}.`),
};
