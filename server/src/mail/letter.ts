import type {Firm, Language} from '@heemfolio/contract';
import escape from 'escape-html';
import {BRAND, PRODUCT_NAME} from '../texts/brand';
import {joinFacts} from '../texts/formats';
import {TEXTS, fill} from '../texts/texts';

/** The one layout of every mail and download page. All values are plain text. */
export interface Letter {
  language: Language;
  firm: Firm;
  fileNumber?: string | null;
  title: string;
  body: string;
  /** What the reader came for: a time, a document's name. */
  detail?: string;
  code?: string;
  link?: {label: string; url: string};
  /** The label of a page's button, which posts to the page's own address. */
  postButton?: string;
  hint?: string;
}

// Mail clients drop style sheets, so every style is inline.
const FONT = "font-family:Manrope,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const PANEL = `margin:20px 0 0;padding:16px 20px;border-radius:16px;background:${BRAND.goldWash};color:${BRAND.navy};font-weight:700`;
const STYLE = {
  page: `margin:0;padding:24px 12px;background:${BRAND.page}`,
  frame: `width:100%;max-width:560px;margin:0 auto;${FONT};font-size:16px;line-height:1.5;color:${BRAND.ink};word-break:break-word`,
  banner: `padding:20px 28px;border-radius:24px 24px 0 0;border-bottom:4px solid ${BRAND.gold};background:${BRAND.navy};color:${BRAND.white};font-size:20px;font-weight:800`,
  card: `padding:28px;border:1px solid ${BRAND.line};border-top:0;border-radius:0 0 24px 24px;background:${BRAND.white}`,
  reference: `margin:0 0 4px;color:${BRAND.goldDark};font-size:14px;font-weight:700`,
  title: `margin:0;color:${BRAND.navy};font-size:24px;line-height:1.25;font-weight:800`,
  body: 'margin:12px 0 0',
  detail: `${PANEL};font-size:17px`,
  code: `${PANEL};font-size:32px;letter-spacing:8px;text-align:center`,
  button: `display:inline-block;margin:24px 0 0;padding:14px 28px;border:0;border-radius:28px;background:${BRAND.navy};color:${BRAND.white};${FONT};font-size:16px;font-weight:700;text-align:center;text-decoration:none;cursor:pointer`,
  hint: `margin:20px 0 0;color:${BRAND.secondary};font-size:14px`,
  footer: `padding:16px 28px;color:${BRAND.secondary};font-size:13px;text-align:center`,
};

function paragraph(style: keyof typeof STYLE, text?: string): string {
  return text ? `<p style="${STYLE[style]}">${escape(text)}</p>` : '';
}

function button({link, postButton}: Letter): string {
  if (link) {
    return `<a href="${escape(link.url)}" style="${STYLE.button}">${escape(link.label)}</a>`;
  }
  return postButton
    ? `<form method="post"><button style="${STYLE.button}">${escape(postButton)}</button></form>`
    : '';
}

function reference({language, fileNumber}: Letter): string {
  return fileNumber ? fill(TEXTS[language].mail.file, {fileNumber}) : '';
}

function signature({firm}: Letter): string {
  return joinFacts(firm.name ?? PRODUCT_NAME, firm.contact);
}

export function letterHtml(letter: Letter): string {
  return `<!doctype html>
<html lang="${letter.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(letter.title)}</title>
</head>
<body style="${STYLE.page}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="${STYLE.frame}">
<tr><td style="${STYLE.banner}">${PRODUCT_NAME}</td></tr>
<tr><td style="${STYLE.card}">
${paragraph('reference', reference(letter))}
<h1 style="${STYLE.title}">${escape(letter.title)}</h1>
${paragraph('body', letter.body)}
${paragraph('detail', letter.detail)}
${paragraph('code', letter.code)}
${button(letter)}
${paragraph('hint', letter.hint)}
</td></tr>
<tr><td style="${STYLE.footer}">${escape(signature(letter))}</td></tr>
</table>
</body>
</html>`;
}

export function letterText(letter: Letter): string {
  const {title, body, detail, code, link, hint} = letter;
  const address = link && `${link.label}\n${link.url}`;
  return [title, reference(letter), body, detail, code, address, hint, `-- \n${signature(letter)}`]
    .filter(Boolean)
    .join('\n\n');
}
