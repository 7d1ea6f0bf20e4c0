/** Markup that is safe to send. Only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (content === false || content === null || content === undefined) return '';
  if (typeof content === 'object') return content.map(sourceOf).join('');
  return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template whose blanks stay text, unless they are themselves made by `html`. */
export const html = (pieces: TemplateStringsArray, ...blanks: Content[]): Markup =>
  new Markup(String.raw({ raw: pieces }, ...blanks.map(sourceOf)));
