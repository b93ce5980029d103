import {BRAND} from '../texts/brand';

const FONT = "font-family:Manrope,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const STEP_MARKER =
  'width:24px;border-radius:12px;font-size:13px;line-height:24px;font-weight:700;text-align:center';

/** Values of `style` attributes, because many mail clients remove style sheets. */
export const STYLES = {
  page: `margin:0;padding:24px 12px;background:${BRAND.page}`,
  preview: 'display:none;mso-hide:all',
  frame: `width:100%;max-width:560px;margin:0 auto;${FONT};font-size:16px;line-height:1.5;color:${BRAND.ink};word-break:break-word`,
  header: `padding:20px 24px;border-radius:24px 24px 0 0;border-bottom:3px solid ${BRAND.gold};background:${BRAND.navy}`,
  product: `margin:0;color:${BRAND.white};font-size:20px;font-weight:800`,
  firm: `margin:0;color:${BRAND.gold};font-size:14px;font-weight:700`,
  card: `padding:24px 24px 28px;border:1px solid ${BRAND.line};border-top:0;border-radius:0 0 24px 24px;background:${BRAND.white}`,
  reference: `margin:0 0 4px;color:${BRAND.teal};font-size:14px;font-weight:700`,
  title: `margin:0;color:${BRAND.navy};font-size:24px;line-height:1.25;font-weight:800`,
  body: 'margin:12px 0 0',
  section: 'width:100%;margin:20px 0 0',
  panel: `padding:16px;border-radius:16px;background:${BRAND.goldWash};color:${BRAND.navy}`,
  cancelledPanel: `padding:16px;border:1px solid ${BRAND.line};border-radius:16px;color:${BRAND.secondary};text-decoration:line-through`,
  detail: 'margin:0;font-size:18px;line-height:1.4;font-weight:700',
  detailLine: 'margin:4px 0 0',
  code: 'margin:0;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  stepMarkerCell: 'width:36px;padding:5px 0',
  completedMarker: `${STEP_MARKER};background:${BRAND.teal};color:${BRAND.white}`,
  pendingMarker: `${STEP_MARKER};background:${BRAND.line};color:${BRAND.secondary}`,
  completedStep: `color:${BRAND.navy};font-weight:700`,
  pendingStep: `color:${BRAND.secondary}`,
  // Outlook ignores a link's padding but draws its border.
  button: `display:inline-block;padding:0 10px;border:14px solid ${BRAND.navy};border-radius:28px;background:${BRAND.navy};color:${BRAND.white};${FONT};font-size:16px;line-height:1.4;font-weight:700;text-align:center;text-decoration:none;cursor:pointer`,
  hint: `margin:20px 0 0;color:${BRAND.secondary};font-size:14px`,
  footer: `padding:16px 24px;color:${BRAND.secondary};font-size:13px;text-align:center`,
};
