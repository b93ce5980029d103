import {expect, test} from 'vitest';
import {searchTermsOf, searchWords} from './fileSearch';

test.each([
  ['Łukasz', 'lukasz'],
  ['Sørensen', 'sorensen'],
  ['Đorđević', 'dordevic'],
  ['Yıldız', 'yildiz'],
  ['Lætitia', 'laetitia'],
  ['Lebœuf', 'leboeuf'],
])('the name %s is found by typing "%s"', (name, query) => {
  const terms = searchTermsOf({fileNumber: 'VAL-2027-00001', contact: {name}});

  expect(terms).toEqual(expect.arrayContaining(searchWords(query)));
});
