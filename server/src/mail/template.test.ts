import {expect, test} from 'vitest';
import {renderMailBodies, type TemplateData} from './template';

const MARKUP = '<b>"Küch" & \'1\'';
const ESCAPED_MARKUP = '&lt;b&gt;&quot;Küch&quot; &amp; &#39;1&#39;';

const PLAIN_DATA: TemplateData = {
  language: 'en',
  firm: {name: null, contact: null},
  title: 'Title',
  body: 'Body',
};

const FIELDS_WITH_MARKUP: Partial<TemplateData>[] = [
  {firm: {name: MARKUP, contact: null}},
  {firm: {name: null, contact: MARKUP}},
  {fileNumber: MARKUP},
  {title: MARKUP},
  {body: MARKUP},
  {details: [MARKUP, MARKUP]},
  {code: MARKUP},
  {link: {label: MARKUP, url: MARKUP}},
  {hint: MARKUP},
];

test.each(FIELDS_WITH_MARKUP)('the HTML body escapes %j', fields => {
  const {html} = renderMailBodies({...PLAIN_DATA, ...fields});

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<b>');
});

test.each(FIELDS_WITH_MARKUP)('the text body contains %j unchanged', fields => {
  expect(renderMailBodies({...PLAIN_DATA, ...fields}).text).toContain(MARKUP);
});

test('the timeline ticks the completed steps and numbers the rest', () => {
  const {html} = renderMailBodies({...PLAIN_DATA, status: 'in_progress'});
  const visibleText = html.replace(/(<[^>]*>|\s)+/g, ' ');

  expect(visibleText).toContain('✓ Received ✓ In progress 3 Appointment confirmed 4 Report ready');
});
