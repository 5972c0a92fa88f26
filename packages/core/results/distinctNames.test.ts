import { distinctNames } from './distinctNames';

it.each([
  ['id,ID', 'id,ID_2'],
  ['id,id,id_2', 'id,id_3,id_2'],
  [',Column1', 'Column1_2,Column1'],
])('names the columns %j as %j', (names, distinct) => {
  expect(distinctNames(names.split(',')).join()).toBe(distinct);
});
