import { restoreNameOrder } from '../../../../scripts/data/text/invertedNames.js';

test.each([
  ['Rowe, Nicholas, House', 'Nicholas Rowe House'],
  ['Van Orn, Dr. J. M. and Ada, Round Barn', 'Dr. J. M. and Ada Van Orn Round Barn'],
  ['Alder, John, Jr., House', 'John Alder Jr. House'],
  ['Alder Sr., John, House', 'John Alder Sr. House'],
  ['Alder, John, Jr., and Ada, House', 'John and Ada Alder Jr. House'],
  ['Alder, Ada House', 'Ada Alder House'],
  ['Alder, W., House', 'W. Alder House'],
  ['Alder, Ada, M., House', 'Ada M. Alder House'],
  ['Alder, John, Dr., House and Office', 'Dr. John Alder House and Office'],
  ['Alder, John, House, Barn and Well', 'John Alder House, Barn and Well'],
  ['Alder, John--Birch, Ada, Cottage', 'John Alder–Ada Birch Cottage'],
  ['Alder, J. A., House and Birch, R. B., House', 'J. A. Alder House and R. B. Birch House'],
  ['Alder, B. F., and Sons Factory', 'B. F. Alder and Sons Factory'],
  ['Alders, The', 'The Alders'],
  ['Alder Town Hall, Old', 'Old Alder Town Hall'],
  ['Alder, House', 'Alder House'],
])('restores "%s"', (name, expected) => {
  expect(restoreNameOrder(name)).toBe(expected);
});

test.each([
  'Alder, Birch, and Cedar Railroad Depot',
  'Alder, Birch, St. Paul and Pacific Depot',
  'Alder, Birch and Company',
  'St. Ann Church, School, and Rectory',
  'Alder Hall, Birch College',
])('leaves "%s" as it is', (name) => {
  expect(restoreNameOrder(name)).toBe(name);
});
