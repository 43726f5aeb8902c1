import { expect, it } from 'vitest';
import { isLegalTransition, jobStatusSchema } from '../src';

it('allows exactly six transitions', () => {
  const statuses = jobStatusSchema.options;

  const transitions = statuses.flatMap((from) =>
    statuses.filter((to) => isLegalTransition(from, to)).map((to) => `${from} → ${to}`),
  );

  expect(transitions.sort()).toEqual([
    'approved → published',
    'in_progress → submitted',
    'returned → in_progress',
    'scheduled → in_progress',
    'submitted → approved',
    'submitted → returned',
  ]);
});
