import { bind } from '../foreign';
import { coreFoundation } from './frameworks';
import type { Id } from './objc';

const CFRelease = bind<(reference: Id) => void>(coreFoundation, 'void CFRelease(void *reference)');

/** Lends out what a Create or Copy function returned, then releases it. Null stays null. */
export function using<Result>(owned: Id | null, use: (reference: Id) => Result): Result | null {
  if (!owned) return null;
  try {
    return use(owned);
  } finally {
    CFRelease(owned);
  }
}
