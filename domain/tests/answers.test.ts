import { createStepRow } from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import {
  calculateScore,
  countReadingsNotTaken,
  evaluateAnswer,
  evaluateSteps,
  findMissingSteps,
} from '../src';

function createAnswer(step, overrides) {
  return { id: `answer-${step.id}`, stepId: step.id, value: '', note: null, ...overrides };
}

describe('evaluateAnswer', () => {
  it.each([
    ['-0.1', 'fail'],
    ['0', 'pass'],
    ['10', 'pass'],
    ['10.01', 'fail'],
    ['na', 'na'],
    ['', 'unanswered'],
  ])('evaluates "%s" on a step from 0 to 10 as %s', (value, expectedResult) => {
    const step = createStepRow({ answerKind: 'number', min: 0, max: 10 });

    expect(evaluateAnswer(step, value)).toBe(expectedResult);
  });

  it('applies a single limit', () => {
    expect(evaluateAnswer(createStepRow({ answerKind: 'number', max: -18 }), '-17')).toBe('fail');
  });

  it('neither passes nor fails a number without limits', () => {
    expect(evaluateAnswer(createStepRow({ answerKind: 'number' }), '12')).toBe('recorded');
  });

  it('treats the text answer "fail" as text', () => {
    expect(evaluateAnswer(createStepRow({ answerKind: 'text' }), 'fail')).toBe('recorded');
  });
});

describe('findMissingSteps', () => {
  it('lists an unanswered required step, but not an optional one', () => {
    const steps = [createStepRow({ required: true }), createStepRow({ required: false })];

    expect(findMissingSteps(evaluateSteps(steps, [], []))).toEqual([steps[0]]);
  });

  it('lists a step that has only a note', () => {
    const step = createStepRow();

    expect(
      findMissingSteps(evaluateSteps([step], [createAnswer(step, { note: 'Later' })], [])),
    ).toEqual([step]);
  });

  it('lists a photo step without a photo', () => {
    const step = createStepRow({ answerKind: 'photo' });

    expect(findMissingSteps(evaluateSteps([step], [createAnswer(step)], []))).toEqual([step]);
  });

  it('lists a number step marked N/A without a note', () => {
    const step = createStepRow({ answerKind: 'number' });

    expect(
      findMissingSteps(evaluateSteps([step], [createAnswer(step, { value: 'na' })], [])),
    ).toEqual([step]);
  });
});

it('counts N/A as a reading not taken on number steps only', () => {
  const steps = [
    createStepRow({ answerKind: 'number' }),
    createStepRow({ answerKind: 'passfail' }),
  ];
  const answers = steps.map((step) => createAnswer(step, { value: 'na', note: 'Room locked' }));

  expect(countReadingsNotTaken(evaluateSteps(steps, answers, []))).toBe(1);
});

describe('calculateScore', () => {
  it('divides passes by passes and fails, ignoring other results', () => {
    expect(calculateScore(['pass', 'pass', 'pass', 'fail', 'na', 'recorded', 'unanswered'])).toBe(
      75,
    );
  });

  it('returns 0 when every step failed', () => {
    expect(calculateScore(['fail'])).toBe(0);
  });

  it('returns null without a pass or a fail', () => {
    expect(calculateScore(['na', 'recorded'])).toBeNull();
  });
});
