import { beginsCode, FACILITIES, findFacility } from './facilities';

test('each code finds its own hall', () => {
  for (const facility of FACILITIES) expect(findFacility(facility.code)).toBe(facility);
});

test.each(['NO-LOR', 'nolor', ' no lor ', 'No–Lor', 'n-o\u00a0l-o-r'])('%j is SNØ', typed => {
  expect(findFacility(typed)).toMatchObject({ name: 'SNØ Lørenskog', dropM: 80 });
});

test.each(['', ' - ', 'NO', 'NO-LORX', 'HALL-8', 'constructor'])('%j is no code', typed => {
  expect(findFacility(typed)).toBeNull();
});

test('halls without an entry have general ones by height', () => {
  expect(FACILITIES.filter(hall => hall.name === null).map(hall => hall.dropM)).toEqual([
    15, 30, 50, 80,
  ]);
});

test('half a code is not yet wrong', () => {
  expect(['', 'de', 'hall 8', 'xx', 'de-bots'].map(beginsCode)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});
