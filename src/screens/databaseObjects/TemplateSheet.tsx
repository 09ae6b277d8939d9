import type { ReactElement } from 'react';

import { OptionSheet } from '../../components/OptionSheet';

interface TemplateSheetProps {
  templates: { id: string; label: string; description: string }[];
  onSelect: (templateId: string) => void;
  onClose: () => void;
}

export function TemplateSheet({ templates, onSelect, onClose }: TemplateSheetProps): ReactElement {
  const options = templates.map(({ id, label, description }) => ({ value: id, label, description }));
  return <OptionSheet title="Start from a template" options={options} onChange={onSelect} onClose={onClose} />;
}
