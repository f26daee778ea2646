import { type Content, tag } from '@/utils/print/markup';
import { PAGE_MARGIN, type Paper, type Printout } from '@/utils/print/paper';

// Black only, and rules in place of fills: browsers leave backgrounds out when they print.
const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0 }
body { color: black; background: white; font: 8.5pt/1.25 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
header { margin-bottom: 4pt; padding-bottom: 4pt; border-bottom: 1.5pt solid }
h1 { font-size: 17pt; line-height: 1.15 }
h2 { font-size: 10.5pt; break-after: avoid }
h2 small { margin-left: 3pt; font-size: 7.5pt; font-weight: normal }
h3 { font-size: 9pt }
p { margin-top: 1.5pt; white-space: pre-line }
ul { margin-top: 1.5pt; padding-left: 1.3em }
.summary { padding-bottom: 4pt }
.block { display: flex; gap: 7pt; padding: 4pt 0; border-top: 0.5pt solid; break-inside: avoid }
.when { flex: none; width: 56pt }
.when > b { display: block; font-size: 10.5pt; white-space: nowrap }
.words { flex: 1; min-width: 0 }
.block > .words > ul { font-size: 9.5pt }
.steps { display: flex; flex: none; gap: 3pt; align-items: flex-start }
figure { flex: none; break-inside: avoid }
figure > svg { display: block; width: 100%; height: auto; outline: 0.5pt solid; outline-offset: -0.75pt }
.steps figure { position: relative }
.steps figcaption { position: absolute; top: 0; left: 0; padding: 0 2pt; border: 0.5pt solid; background: white; font-size: 6pt; font-weight: bold }
.legend { display: flex; flex-wrap: wrap; gap: 0 8pt; margin-top: 3pt; font-size: 6.5pt }
.legend span { display: flex; align-items: center; gap: 2pt }
.legend span > svg { flex: none; width: 3.2em; height: auto }
.stations { display: flex; flex-wrap: wrap; gap: 6pt 2%; margin: 4pt 0 }
.station { display: flex; gap: 5pt; width: 49%; break-inside: avoid }
table { width: 100%; border-collapse: collapse; table-layout: fixed; break-inside: avoid }
th, td { padding: 1.5pt 4pt; border: 0.5pt solid; text-align: left }
.roll { padding-top: 4pt; border-top: 1.5pt solid; break-inside: avoid }
.roll ul { display: grid; grid-template-columns: repeat(4, 1fr); gap: 2pt 8pt; padding: 0 }
.roll li { display: flex; gap: 3pt; align-items: baseline; break-inside: avoid }
.roll small { flex: none; font-size: 6.5pt; font-weight: bold }
.box { flex: none; width: 7pt; height: 7pt; border: 0.75pt solid }
.drill { font-size: 10pt }
.drill h2 { margin-top: 9pt; font-size: 12pt }
.drill p { margin-top: 4pt }
.drill .legend { font-size: 9pt }
.gallery { display: flex; flex-wrap: wrap; gap: 9pt; margin: 9pt 0 6pt }
.gallery figcaption { margin-top: 2pt; font-size: 9pt }
`;

export function printout(title: string, facts: string, paper: Paper, ...content: Content[]): Printout {
  const style = { html: `@page { size: ${paper}; margin: ${PAGE_MARGIN}pt }${STYLES}` };
  const meta = {
    html: '<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">',
  };
  const head = tag('head', meta, tag('title', title), tag('style', style));
  const body = tag('body', tag('header', tag('h1', title), tag('p', facts)), content);
  return { title, paper, html: `<!doctype html><html lang="en">${head.html}${body.html}</html>` };
}
