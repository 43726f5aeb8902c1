import type { AssetTemplate } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  templates: AssetTemplate[];
  onAdd: (template: AssetTemplate) => void;
}

/** Renders nothing without `templates`. */
export function TemplatePrompts({ templates, onAdd }: Props): ReactNode {
  if (templates.length === 0) return null;
  return (
    <Card title="Not recorded here yet">
      <Text variant="secondary">This kind of job covers these. Add any that the site has.</Text>
      {templates.map((template) => (
        <Button
          key={template.id}
          variant="secondary"
          icon="add-outline"
          label={`Add ${template.name}`}
          onPress={() => onAdd(template)}
        />
      ))}
    </Card>
  );
}
