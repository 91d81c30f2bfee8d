/** A failure that the person at the computer can put right: its message is one sentence, shown alone. */
export class UserError extends Error {}
