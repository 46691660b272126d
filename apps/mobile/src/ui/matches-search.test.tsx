import { matchesSearch } from './matches-search';

test('a query without diacritics matches a name with them', () => {
  expect(matchesSearch('María-José Nguyễn', 'maria nguyen')).toBe(true);
});

test('terms match in any order', () => {
  expect(matchesSearch('Amara Okafor', 'okafor amara')).toBe(true);
});

test('every term must match', () => {
  expect(matchesSearch('Amara Okafor', 'amara castillo')).toBe(false);
});
