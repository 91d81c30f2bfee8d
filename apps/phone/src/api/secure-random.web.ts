// Browsers have `crypto.getRandomValues`, on plain http too.
export {};
