import {TERMS, type Firm, type Language} from '@heemfolio/contract';
import escapeHtml from 'escape-html';
import {PRODUCT_NAME} from '../texts/brand';
import {TEXTS, fill} from '../texts/texts';
import {STYLES} from './styles';

export const TIMELINE_STATUSES = [
  'received',
  'in_progress',
  'appointment_confirmed',
  'report_ready',
] as const;

const TABLE_ATTRIBUTES = 'role="presentation" cellpadding="0" cellspacing="0"';

/** The content of a mail or a download page. Every string is plain text. */
export interface TemplateData {
  language: Language;
  firm: Firm;
  fileNumber?: string | null;
  title: string;
  body: string;
  /** The lines of the highlighted panel, such as a visit's day, time and address. */
  details?: string[];
  /** Strikes `details` through. */
  isCancelled?: boolean;
  code?: string;
  /** Adds the file's timeline, completed up to this status. */
  status?: (typeof TIMELINE_STATUSES)[number];
  link?: {label: string; url: string};
  /** The label of a button that posts to the page's own URL. */
  submitLabel?: string;
  hint?: string;
  footnote?: string;
}

function renderParagraph(style: keyof typeof STYLES, text?: string | null): string {
  return text ? `<p style="${STYLES[style]}">${escapeHtml(text)}</p>` : '';
}

function renderSection(rowsHtml: string): string {
  return `<table ${TABLE_ATTRIBUTES} style="${STYLES.section}">${rowsHtml}</table>`;
}

function renderPanel({details = [], code, isCancelled}: TemplateData): string {
  const lines = details.map((line, index) =>
    renderParagraph(index === 0 ? 'detail' : 'detailLine', line),
  );
  const content = lines.join('') + renderParagraph('code', code);
  const style = isCancelled ? STYLES.cancelledPanel : STYLES.panel;
  return content ? renderSection(`<tr><td style="${style}">${content}</td></tr>`) : '';
}

function renderTimeline({status, language}: TemplateData): string {
  if (!status) {
    return '';
  }
  const rows = TIMELINE_STATUSES.map((step, index) => {
    const isCompleted = index <= TIMELINE_STATUSES.indexOf(status);
    const marker = isCompleted
      ? `<div style="${STYLES.completedMarker}">✓</div>`
      : `<div style="${STYLES.pendingMarker}">${index + 1}</div>`;
    const labelStyle = isCompleted ? STYLES.completedStep : STYLES.pendingStep;
    const label = escapeHtml(TERMS[language].status[step]);
    return `<tr><td style="${STYLES.stepMarkerCell}">${marker}</td><td style="${labelStyle}">${label}</td></tr>`;
  });
  return renderSection(rows.join('\n'));
}

function renderButton({link, submitLabel}: TemplateData): string {
  if (link) {
    return `<p style="${STYLES.section}"><a href="${escapeHtml(link.url)}" style="${STYLES.button}">${escapeHtml(link.label)}</a></p>`;
  }
  return submitLabel
    ? `<form method="post" style="${STYLES.section}"><button style="${STYLES.button}">${escapeHtml(submitLabel)}</button></form>`
    : '';
}

function formatReference({language, fileNumber}: TemplateData): string {
  return fileNumber ? fill(TEXTS[language].mail.file, {fileNumber}) : '';
}

function getFooterLines({firm, footnote}: TemplateData): string[] {
  return [firm.name ?? PRODUCT_NAME, firm.contact, footnote].flatMap(line => line ?? []);
}

export function renderHtml(data: TemplateData): string {
  return `<!doctype html>
<html lang="${data.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(data.title)}</title>
</head>
<body style="${STYLES.page}">
${renderParagraph('preview', data.body)}
<table ${TABLE_ATTRIBUTES} align="center" width="560" style="${STYLES.frame}">
<tr><td style="${STYLES.header}">
${renderParagraph('product', PRODUCT_NAME)}
${renderParagraph('firm', data.firm.name)}
</td></tr>
<tr><td style="${STYLES.card}">
${renderParagraph('reference', formatReference(data))}
<h1 style="${STYLES.title}">${escapeHtml(data.title)}</h1>
${renderParagraph('body', data.body)}
${renderPanel(data)}
${renderTimeline(data)}
${renderButton(data)}
${renderParagraph('hint', data.hint)}
</td></tr>
<tr><td style="${STYLES.footer}">${getFooterLines(data).map(escapeHtml).join('<br>')}</td></tr>
</table>
</body>
</html>`;
}

function renderText(data: TemplateData): string {
  const {title, body, details, code, link, hint} = data;
  const paragraphs = [
    title,
    formatReference(data),
    body,
    details?.join('\n'),
    code,
    link && `${link.label}\n${link.url}`,
    hint,
    ['-- ', ...getFooterLines(data)].join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function renderMailBodies(content: TemplateData): {text: string; html: string} {
  const data = {...content, footnote: TEXTS[content.language].mail.automatic};
  return {text: renderText(data), html: renderHtml(data)};
}
