import { isPossibleDuplicate, isSimilarTitle } from '../../domain/duplicates.js';
import { METERS_PER_DEGREE } from '../../domain/geo.js';

describe('isSimilarTitle', () => {
  it.each([
    ['Scholz Garden', 'Scholz Garten'],
    ['Ft. Davis', 'Fort Davis'],
    ['The Bishop’s Palace', "BISHOP'S PALACE"],
    ['Fort Davis', 'Fort Davis National Historic Site'],
    ['Rowe, Nicholas, House', 'Nicholas Rowe House'],
    ['County Court House', 'County Courthouse'],
    ['9th Texas Cavalry', 'Ninth Texas Cavalry'],
    ['Historical Marker', 'Historical marker'],
  ])('matches "%s" and "%s" in either order', (first, second) => {
    expect([isSimilarTitle(first, second), isSimilarTitle(second, first)]).toEqual([true, true]);
  });

  it.each([
    ['Ninth Texas Cavalry', 'Eleventh Texas Cavalry'],
    ['Seventh Texas Cavalry', 'Eleventh Texas Cavalry'],
    ['140th New York Infantry', '146th New York Infantry'],
    ['Battery A, Rhode Island Artillery', 'Battery B, Rhode Island Artillery'],
    ['First Baptist Church', 'First Methodist Church'],
    ['Old Mill', 'Old Hill'],
    ['Texas', 'Texas State Capitol'],
    ['???', '!!!'],
  ])('tells "%s" from "%s"', (first, second) => {
    expect(isSimilarTitle(first, second)).toBe(false);
  });
});

describe('isPossibleDuplicate', () => {
  const submission = { title: 'Scholz Garden', lat: 30, lng: -97 };

  it.each([
    [24.9, true],
    [25.1, false],
  ])('for a similar title %s m away is %s', (distanceM, expected) => {
    const marker = { title: 'Scholz Garten', lat: 30 + distanceM / METERS_PER_DEGREE, lng: -97 };
    expect(isPossibleDuplicate(submission, marker)).toBe(expected);
  });

  it('is false for another title at the same position', () => {
    expect(isPossibleDuplicate(submission, { ...submission, title: 'Saengerrunde Hall' })).toBe(false);
  });
});
