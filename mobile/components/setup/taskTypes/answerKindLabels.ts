import type { AnswerKind } from '@fieldvouch/domain';

export const ANSWER_KIND_LABELS: Record<AnswerKind, string> = {
  passfail: 'Pass or fail',
  number: 'Number',
  text: 'Text',
  photo: 'Photo',
};
