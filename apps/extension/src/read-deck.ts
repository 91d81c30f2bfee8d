/** Counted from 1. A tab that was marked by hand has neither. */
export interface Deck {
  readonly index?: number;
  readonly total?: number;
}

function positioned(index: number, total: number): Deck {
  const known = Number.isInteger(index) && Number.isInteger(total) && index >= 1 && index <= total;
  return known ? { index, total } : {};
}

/** Read from the markup, since a bundled deck has no global `Reveal`. Fragments leave it unchanged. */
function readReveal(page: Document): Deck | null {
  const deck = page.querySelector('.reveal.ready .slides');
  if (!deck) return null;
  const slides = [...deck.querySelectorAll<HTMLElement>('section:not(.stack)')].filter((slide) =>
    slide.parentElement?.matches('.slides, section.stack'),
  );
  const current = slides.findIndex((slide) => slide.matches('.slides > .present, .stack.present > .present'));
  const counted = (some: HTMLElement[]): number =>
    some.filter((slide) => slide.dataset.visibility !== 'uncounted').length;
  return positioned(counted(slides.slice(0, current + 1)), counted(slides));
}

/** The editor presents inside a frame of its own origin. */
function readGoogleSlides(page: Document): Deck | null {
  const frame = page.querySelector<HTMLIFrameElement>('iframe.punch-present-iframe');
  const counter = (frame?.contentDocument ?? page).querySelector('.punch-viewer-navbar [aria-posinset]');
  if (!counter) return null;
  return positioned(
    Number(counter.getAttribute('aria-posinset')),
    Number(counter.getAttribute('aria-setsize')),
  );
}

export const readDeck = (page: Document): Deck | null => readReveal(page) ?? readGoogleSlides(page);
