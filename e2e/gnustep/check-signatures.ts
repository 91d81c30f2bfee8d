// Holds each method call against the C types that GNUstep's compiler recorded for that method.
import koffi, { type TypeObject } from 'koffi';
import { classOf, libobjc } from './runtime';

const methodOf = libobjc.func('void *class_getInstanceMethod(void *type, void *selector)');
const encodingOf = libobjc.func('str method_getTypeEncoding(void *method)');
const nameOf = libobjc.func('str sel_getName(void *selector)');
const LETTERS: Record<string, string> = {
  Void: 'v',
  Bool: 'C',
  Int32: 'i',
  UInt32: 'I',
  Int64: 'q',
  UInt64: 'Q',
  Float64: 'd',
  Pointer: '@',
  String: '@',
};

function encode(type: TypeObject): string {
  if (!type.members) return LETTERS[type.primitive];
  const members = Object.values(type.members).map((member) => encode(member.type));
  return `{${members.join('')}}`;
}

/** Drops offsets, qualifiers and struct names, and writes every kind of pointer alike. */
const simplify = (encoding: string) =>
  encoding.replaceAll(/\w+=|\d+|[rV]/g, '').replaceAll(/\^*[*:#]|\^+./g, '@');

export function checkSignatures() {
  const { call } = koffi;
  koffi.call = (code, type, ...args) => {
    const { result, arguments: parameters } = (type as TypeObject).proto!;
    const declared = [result, ...parameters.map((parameter) => parameter.type)].map(encode).join('');
    const actual = simplify(encodingOf(methodOf(classOf(args[0]), args[1])));
    if (declared !== actual) throw new Error(`${nameOf(args[1])} is declared ${declared}, but is ${actual}.`);
    return call(code, type, ...args);
  };
}
