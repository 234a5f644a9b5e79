import { reportFormSchema } from '../../domain/report.js';

it.each(['missing', 'moved', 'wrong_text', 'duplicate', 'other'])(
  'accepts the reason %s with no comment',
  (reason) => {
    expect(reportFormSchema.parse({ reason, comment: '' })).toEqual({ reason, comment: null });
  },
);

it.each([
  [1000, true],
  [1001, false],
])('for a comment of %s characters succeeds: %s', (length, expected) => {
  expect(reportFormSchema.safeParse({ reason: 'other', comment: 'a'.repeat(length) }).success).toBe(expected);
});
