import { getSystemErrorMap } from 'node:util';

export const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

/** The system's own few words, such as "permission denied", with no code or call name. */
export function causeOf(error: unknown): string {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno)?.[1] ?? message;
}
