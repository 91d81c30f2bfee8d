/** Browsers offer only a buzz of the whole phone, which a quiet room would hear at every tap. */
export function playHaptic(): void {}
