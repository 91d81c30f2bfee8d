import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { html, type TemplateResult } from 'lit-html';

export type View = TemplateResult | null;
export type IconName = keyof typeof glyphs;

const TOAST_MS = 5000;
let toastTimer: number | undefined;

function toast(sentence: string): void {
  const element = document.querySelector('.toast')!;
  element.textContent = sentence;
  clearTimeout(toastTimer);
  toastTimer = window.setTimeout(() => (element.textContent = ''), TOAST_MS);
}

/** Asks the companion to do something, and says how it went. The page itself changes with the next state. */
export async function act(method: 'POST' | 'DELETE', path: string, done?: string): Promise<void> {
  const response = await fetch(path, { method }).catch(() => null);
  if (!response) toast('Overmark is not answering.');
  else if (!response.ok) toast((await response.text()) || 'That did not work.');
  else if (done) toast(done);
}

export const icon = (name: IconName): View =>
  html`<span class="icon" aria-hidden="true">${String.fromCodePoint(glyphs[name])}</span>`;

export const section = (title: string, content: unknown): View =>
  html`<section aria-label=${title}>
    <h2>${title}</h2>
    <div class="card">${content}</div>
  </section>`;

interface Row {
  readonly icon: IconName;
  readonly colour: 'orange' | 'blue' | 'green' | 'grey';
  readonly title: string;
  readonly detail: unknown;
  readonly end?: View;
}

export const row = (it: Row): View =>
  html`<div class="row">
    <span class="badge ${it.colour}">${icon(it.icon)}</span>
    <div class="words">
      <bdi>${it.title}</bdi>
      <p class="detail">${it.detail}</p>
    </div>
    ${it.end}
  </div>`;

export const notice = (name: IconName, headline: string, help: string): View =>
  html`<div class="notice">
    <span class="disc">${icon(name)}</span>
    <h3>${headline}</h3>
    <p>${help}</p>
  </div>`;

export const formatTime = (iso: string): string =>
  new Date(iso).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
