import { listDistinctLands } from '../../domain/nativeLands.js';

const listNames = (lands) =>
  listDistinctLands(lands.map(([name, type]) => ({ name, type }))).map(({ name }) => name);

test('lists present-day land before historical records', () => {
  expect(
    listNames([
      ['Lakota', 'language_area'],
      ['Oglala Sioux Tribe', 'cession'],
      ['Pine Ridge Reservation', 'present_day_land'],
    ]),
  ).toEqual(['Pine Ridge Reservation', 'Oglala Sioux Tribe', 'Lakota']);
});

test('lists a nation once, under its present-day name', () => {
  expect(
    listNames([
      ['Navajo', 'language_area'],
      ['Navajo', 'land_claim'],
      ['Navajo Nation Reservation', 'present_day_land'],
    ]),
  ).toEqual(['Navajo Nation Reservation']);
});

test('keeps two nations whose names share a word', () => {
  expect(
    listNames([
      ['Northern Paiute', 'land_claim'],
      ['Southern Paiute', 'language_area'],
    ]),
  ).toHaveLength(2);
});
