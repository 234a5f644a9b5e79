import { addUncheckedStep, removeRange } from '../../../domain/travel/uncheckedRanges.js';
import { buildFix, buildFixes } from '../../support/travelFactories.js';

function buildRanges(fixes) {
  return fixes.map((fix, index) => ({ previousFix: fixes[index - 1], fix })).reduce(addUncheckedStep, []);
}

it('splits a long stretch into ranges that share their boundary fix', () => {
  expect(buildRanges(buildFixes(0, 6000))).toEqual([buildFixes(0, 4900), buildFixes(4900, 6000)]);
});

it('starts a new range after a gap', () => {
  expect(buildRanges([buildFix(0), buildFix(50_000)])).toEqual([[buildFix(0)], [buildFix(50_000)]]);
});

it('removes a range that was checked', () => {
  expect(removeRange([buildFixes(0, 200), buildFixes(900, 1000)], buildFixes(0, 200))).toEqual([
    buildFixes(900, 1000),
  ]);
});

it('keeps a range that grew while it was checked', () => {
  expect(removeRange([buildFixes(0, 300)], buildFixes(0, 200))).toEqual([buildFixes(0, 300)]);
});
