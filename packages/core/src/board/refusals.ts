import { LIMITS } from '../protocol/limits';

/** Why something was not put on the board, as the sentence that the presenter sees. */
export const REFUSALS = {
  queueFull: `${LIMITS.queuedEvents} changes are waiting for your computer. You can draw again once it reconnects.`,
  tooManyMarks: 'A display holds up to 5,000 marks. Undo or clear some to draw more.',
  tooManyImages: `You can place up to ${LIMITS.images} images. Remove one to add another.`,
  imageTooLarge: 'This image is over 8 MB. Choose a smaller one.',
  textLength: `Text needs 1 to ${LIMITS.textCharacters} characters.`,
} as const;

export type Refusal = (typeof REFUSALS)[keyof typeof REFUSALS];
