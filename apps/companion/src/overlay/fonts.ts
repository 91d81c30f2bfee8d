export function fontFor(_text: string, sizePx: number, bold: boolean): string {
  return `${bold ? 700 : 400} ${sizePx}px Inter, sans-serif`;
}
