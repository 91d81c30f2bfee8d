import type { SlideDirection } from '@overmark/core/protocol/computer-state';
import { bind } from '../foreign';
import { using } from './core-foundation';
import { coreGraphics } from './frameworks';
import { type Id, withPool } from './objc';

const kCGHIDEventTap = 0;
const PAGE_KEYS = { next: 0x79, prev: 0x74 };

const CGEventCreateKeyboardEvent = bind<(source: null, key: number, down: boolean) => Id | null>(
  coreGraphics,
  'void *CGEventCreateKeyboardEvent(void *source, uint16 key, bool down)',
);
const CGEventPost = bind<(tap: number, event: Id) => void>(
  coreGraphics,
  'void CGEventPost(uint32 tap, void *event)',
);

export function pressPageKey(direction: SlideDirection): void {
  withPool(() => {
    for (const down of [true, false]) {
      using(CGEventCreateKeyboardEvent(null, PAGE_KEYS[direction], down), (event) =>
        CGEventPost(kCGHIDEventTap, event),
      );
    }
  });
}
