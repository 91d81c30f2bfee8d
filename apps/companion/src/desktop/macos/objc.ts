import koffi, { type LibraryHandle } from 'koffi';
import { bind } from '../foreign';
import { objc } from './frameworks';

/** An Objective-C object or class, or a Core Foundation reference. */
export type Id = bigint;

export interface CGRect {
  readonly origin: { readonly x: number; readonly y: number };
  readonly size: { readonly width: number; readonly height: number };
}

koffi.struct('CGPoint', { x: 'double', y: 'double' });
koffi.struct('CGSize', { width: 'double', height: 'double' });
koffi.struct('CGRect', { origin: 'CGPoint', size: 'CGSize' });
koffi.alias('id', 'void *');

const objc_getClass = bind<(name: string) => Id | null>(objc, 'id objc_getClass(str name)');
const object_getClass = bind<(object: Id) => Id>(objc, 'id object_getClass(id object)');
const sel_registerName = bind<(name: string) => Id>(objc, 'void *sel_registerName(str name)');
const class_respondsToSelector = bind<(type: Id, selector: Id) => boolean>(
  objc,
  'bool class_respondsToSelector(id type, void *selector)',
);
const class_getMethodImplementation = bind<(type: Id, selector: Id) => bigint>(
  objc,
  'void *class_getMethodImplementation(id type, void *selector)',
);
const objc_autoreleasePoolPush = bind<() => bigint>(objc, 'void *objc_autoreleasePoolPush()');
const objc_autoreleasePoolPop = bind<(pool: bigint) => void>(
  objc,
  'void objc_autoreleasePoolPop(void *pool)',
);

export function classNamed(name: string): Id {
  const found = objc_getClass(name);
  if (!found) throw new Error(`This Mac has no class ${name}.`);
  return found;
}

/**
 * Declares a method by its exact C types. It is called through its implementation, a plain C function, so
 * that struct results need no objc_msgSend_stret on Intel. Mistakes become JavaScript errors first, since
 * an Objective-C exception would end the process.
 */
export function method<Result = void, Args extends unknown[] = []>(
  result: string,
  name: string,
  ...args: { [Index in keyof Args]: string }
): (receiver: Id | null, ...args: Args) => Result {
  const selector = sel_registerName(name);
  const prototype = koffi.proto(result, ['id', 'void *', ...args]);
  return (receiver, ...values) => {
    if (!receiver) throw new Error(`${name} was sent to nil.`);
    const type = object_getClass(receiver);
    if (!class_respondsToSelector(type, selector)) throw new Error(`This Mac does not know ${name}.`);
    const implementation = class_getMethodImplementation(type, selector);
    return koffi.call(implementation, prototype, receiver, selector, ...values) as Result;
  };
}

/** Every Cocoa call belongs inside this. Objects that `work` did not allocate or retain end with it. */
export function withPool<Result>(work: () => Result): Result {
  const pool = objc_autoreleasePoolPush();
  try {
    return work();
  } finally {
    objc_autoreleasePoolPop(pool);
  }
}

/** The object in one of a framework's exported variables. */
export function constant(library: LibraryHandle, name: string): Id {
  return koffi.decode(library.symbol(name), 'id') as Id;
}
