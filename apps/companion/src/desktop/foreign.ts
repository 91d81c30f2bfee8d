import type { LibraryHandle } from 'koffi';

/** Binds a C prototype, with the TypeScript type that callers see. Only 64-bit systems are supported. */
export function bind<Call extends (...args: never[]) => unknown>(
  library: LibraryHandle,
  prototype: string,
): Call {
  return library.func(prototype) as unknown as Call;
}
