import { classNamed, type Id, method } from './objc';

const alloc = method<Id>('id', 'alloc');
const stringWithUTF8String = method<Id, [string]>('id', 'stringWithUTF8String:', 'str');
const UTF8String = method<string | null>('str', 'UTF8String');
const dictionaryWithObject = method<Id, [Id, Id]>('id', 'dictionaryWithObject:forKey:', 'id', 'id');
const count = method<number>('uint64', 'count');
const objectAtIndex = method<Id, [number]>('id', 'objectAtIndex:', 'uint64');

export const retain = method<Id>('id', 'retain');
export const release = method('void', 'release');
export const localizedName = method<Id | null>('id', 'localizedName');

/** The caller initialises the object, and owns it. */
export const allocate = (className: string): Id => alloc(classNamed(className));

export const toNSString = (text: string): Id => stringWithUTF8String(classNamed('NSString'), text);

export const fromNSString = (text: Id | null): string => (text && UTF8String(text)) || '';

export const dictionaryOf = (key: Id, value: Id): Id =>
  dictionaryWithObject(classNamed('NSDictionary'), value, key);

export function fromNSArray(array: Id | null): Id[] {
  return array ? Array.from({ length: count(array) }, (_, index) => objectAtIndex(array, index)) : [];
}
