import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { buildExportFileName, serializeCsv, serializeJson } from '../format/tableExport';
import { useServices } from '../services/ServicesContext';
import { runSystemPrompt } from '../state/lockStatus';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Group } from './Group';
import { ListRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';

const FORMATS = {
  csv: {
    mimeType: 'text/csv',
    serialize: serializeCsv,
    description: "Text that a spreadsheet would run as a formula gets a leading '.",
  },
  json: {
    mimeType: 'application/json',
    serialize: serializeJson,
    description: 'Every value is its exact text, or null.',
  },
};

type ExportFormat = keyof typeof FORMATS;

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

interface ExportSource {
  label: string;
  description?: string;
  loadRows: () => Promise<(string | null)[][]>;
}

interface ExportSheetProps {
  /** Without an extension. */
  fileName: string;
  columnNames: readonly string[];
  sources: readonly ExportSource[];
  onClose: () => void;
}

/** Hands the rows of one of `sources` to the system share sheet, as a CSV or JSON file. */
export function ExportSheet({ fileName, columnNames, sources, onClose }: ExportSheetProps): ReactElement {
  const services = useServices();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [sourceIndex, setSourceIndex] = useState(0);
  const { mimeType, serialize, description } = FORMATS[format];
  const name = buildExportFileName(fileName, format);

  const mutationOptions = { networkMode: 'always', gcTime: 0 } as const;
  const loading = useMutation({
    ...mutationOptions,
    mutationFn: async (source: ExportSource) => ({
      name,
      mimeType,
      content: serialize(columnNames, await source.loadRows()),
    }),
  });
  const sharing = useMutation({
    ...mutationOptions,
    mutationFn: (file: NonNullable<typeof loading.data>) =>
      runSystemPrompt(services, () => services.sharing.shareFile(file)),
  });
  const error = loading.error ?? sharing.error;

  function exportRows(): void {
    const source = sources[sourceIndex];
    sharing.reset();
    // Callbacks passed to mutate do not run after unmount, so closing the sheet cancels the share.
    if (source) loading.mutate(source, { onSuccess: (file) => sharing.mutate(file, { onSuccess: onClose }) });
  }

  return (
    <Sheet
      title="Export"
      subtitle={name}
      icon="share-outline"
      onClose={onClose}
      footer={
        <>
          {error && <ErrorBanner error={error} />}
          <Button label="Share file" isLoading={loading.isPending || sharing.isPending} onPress={exportRows} />
        </>
      }
    >
      <Group>
        {sources.map((source, index) => (
          <ListRow
            key={source.label}
            title={source.label}
            description={source.description}
            isChecked={index === sourceIndex}
            onPress={() => setSourceIndex(index)}
          />
        ))}
      </Group>
      <SegmentedControl options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <Text variant="label" color="onSurfaceMuted">
        {description}
      </Text>
    </Sheet>
  );
}
