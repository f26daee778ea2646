import { htmlEscape } from 'escape-goat';

/** HTML that is safe to put in a page. Any plain string is text, and is escaped. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | false | null | undefined | Content[];

function htmlOf(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return htmlEscape(content);
  return Array.isArray(content) ? content.map(htmlOf).join('') : content.html;
}

/** `tag('p.note', text)` gives `<p class="note">…</p>`. */
export function tag(selector: string, ...content: Content[]): Markup {
  const [name, ...classes] = selector.split('.');
  const attribute = classes.length > 0 ? ` class="${classes.join(' ')}"` : '';
  return { html: `<${name}${attribute}>${htmlOf(content)}</${name}>` };
}

/** Nothing for blank text. */
export function paragraph(text: string, label?: string): Content {
  return text.trim() !== '' && tag('p', label && tag('b', `${label} `), text.trim());
}

export function bullets(items: readonly string[] = []): Content {
  const written = items.filter((item) => item.trim() !== '');
  return (
    written.length > 0 &&
    tag(
      'ul',
      written.map((item) => tag('li', item)),
    )
  );
}
