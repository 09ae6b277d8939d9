import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { LogEntry } from '../../api/logs';
import { CodeBox } from '../../components/CodeBox';
import { DetailRow } from '../../components/DetailRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Group, SectionTitle } from '../../components/Group';
import type { IconName } from '../../components/Icon';
import { JsonViewer } from '../../components/JsonViewer';
import type { Tone } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { SkeletonBlock } from '../../components/Skeleton';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { MAX_FIELD_LENGTH } from '../../sql/logs/logQueries';
import type { LogLevel } from '../../sql/logs/logSources';
import { size } from '../../theme';
import { LEVEL_LABELS, parseLoggedStatement, SOURCE_LABELS } from './logText';
import { useLogReader } from './useLogReader';

/** The attribute in which PostgreSQL reports the statement that raised an error. */
const STATEMENT_ATTRIBUTE = 'parsed.query';

const LEVEL_APPEARANCES: Record<LogLevel, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-circle-outline', tone: 'neutral' },
  warn: { icon: 'warning-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
};

interface LogDetailSheetProps {
  entry: LogEntry;
  onClose: () => void;
}

/** Shows what the list holds at once, and fetches the whole message and the attributes. */
export function LogDetailSheet({ entry, onClose }: LogDetailSheetProps): ReactElement {
  const { source } = entry;
  const reader = useLogReader();
  const detailQuery = useProjectQuery(
    ['logs', 'detail', source, entry.id],
    (client, signal) => reader.fetchDetail(client, entry, signal),
    { staleTime: Infinity },
  );
  const { data: detail, error } = detailQuery;
  const message = detail?.message ?? entry.message;
  const isPartial = !detail && entry.message.length >= MAX_FIELD_LENGTH;
  const loggedStatement = source === 'postgres' ? parseLoggedStatement(message) : null;
  const failedSql = detail?.attributes[STATEMENT_ATTRIBUTE];

  return (
    <Sheet
      title={entry.status ? `${entry.status} ${entry.method}` : entry.severity || LEVEL_LABELS[entry.level]}
      subtitle={entry.status ? entry.summary : SOURCE_LABELS[source]}
      {...LEVEL_APPEARANCES[entry.level]}
      onClose={onClose}
    >
      {error && <ErrorBanner error={error} onRetry={detailQuery.refetch} />}
      <SectionTitle>
        {[isPartial ? 'Start of the message' : 'Message', loggedStatement?.prefix].filter(Boolean).join(' · ')}
      </SectionTitle>
      <CodeBox
        code={loggedStatement?.sql ?? message}
        language={loggedStatement ? 'sql' : 'text'}
        copyLabel="Copy message"
      />
      {typeof failedSql === 'string' && failedSql !== '' && (
        <>
          <SectionTitle>Statement</SectionTitle>
          <CodeBox code={failedSql} copyLabel="Copy statement" />
        </>
      )}
      <Group>
        <DetailRow label="Local time" value={format(entry.timestampMs, 'd MMM yyyy, HH:mm:ss.SSS xxx')} />
        <DetailRow isCopyable label="UTC" value={new Date(entry.timestampMs).toISOString()} />
      </Group>
      {!error && <SectionTitle>Attributes</SectionTitle>}
      {detail && <JsonViewer text={JSON.stringify(detail.attributes)} />}
      {!detail && !error && <SkeletonBlock height={3 * size.field} />}
    </Sheet>
  );
}
