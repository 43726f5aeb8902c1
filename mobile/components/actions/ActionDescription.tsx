import type { ReactNode } from 'react';
import { getFirstLine } from '@/services/textExcerpts';
import { Text } from '../ui/Text';

interface Props {
  description: string;
  numberOfLines?: number;
  selectable?: boolean;
}

/** Emphasises the first line, which names the finding. */
export function ActionDescription({ description, ...textProps }: Props): ReactNode {
  const firstLine = getFirstLine(description);
  return (
    <Text {...textProps}>
      <Text variant="strong">{firstLine}</Text>
      {description.slice(firstLine.length)}
    </Text>
  );
}
