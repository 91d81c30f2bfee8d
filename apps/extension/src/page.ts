/// <reference types="chrome" />
// Runs in every tab, and reports only while the tab is a slideshow and has the keyboard.
import { readDeck } from './read-deck';

const REPEAT_MS = 1000;
/** A deck moves on a moment after its key. */
const AFTER_KEY_MS = 50;

let marked = false;
let reporting = false;

function report(): void {
  // An extension that was reloaded leaves its old scripts behind, with nobody to report to.
  if (!chrome.runtime?.id) return;
  const deck = document.hasFocus() ? (readDeck(document) ?? (marked ? {} : null)) : null;
  if (deck || reporting) chrome.runtime.sendMessage({ deck }).catch(() => undefined);
  reporting = deck !== null;
}

chrome.runtime.onMessage.addListener((_toggle, _sender, answer) => {
  marked = !marked;
  answer(marked);
  report();
});
for (const event of ['focus', 'blur']) addEventListener(event, report);
addEventListener('keydown', () => setTimeout(report, AFTER_KEY_MS), true);
setInterval(report, REPEAT_MS);
