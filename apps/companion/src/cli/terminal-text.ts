/** Characters that a terminal acts on, or that reorder the text round them. */
const ACTIVE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** A device's name, quoted on one line. It can neither steer the terminal nor pass for our own words. */
export function quoteName(name: string): string {
  const flat = name.replace(ACTIVE, ' ').replace(/[\s\u2800\u115f\u1160\u3164\uffa0]+/g, ' ');
  return JSON.stringify(flat.trim());
}

/** One line of JSON that reads back exactly, and is also safe to show in a terminal. */
export function jsonLine(value: object): string {
  const escape = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(ACTIVE, escape);
}
