import { useState, type ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { CodeBox } from '../../../components/CodeBox';
import { EmptyState } from '../../../components/EmptyState';
import { ExportSheet } from '../../../components/ExportSheet';
import { IconButton } from '../../../components/IconButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { Toolbar } from '../../../components/Toolbar';
import { formatQuantity } from '../../../format/counts';
import { useProject } from '../../../hooks/useProject';
import type { SucceededRun } from '../execution/runSql';
import { PlanTree } from './PlanTree';
import { ResultGrid } from './ResultGrid';
import { formatRunSummary, getRunNotices } from './resultSummary';
import { StatusLine } from './StatusLine';

function ResultBody({ run: { batch, result } }: { run: SucceededRun }): ReactElement | null {
  const { name } = useProject();
  if (result.type === 'rows') return <ResultGrid result={result} />;
  if (result.type === 'plan') return <PlanTree plan={result.plan} />;
  if (batch.transactionOutcome === 'left_open' && result.type !== 'text') return null;

  function renderContent(): ReactElement {
    if (result.type === 'text') return <CodeBox language="text" code={result.text} copyLabel="Copy plan" />;
    if (batch.transactionOutcome === 'rolled_back' && batch.mayCommitPartially) {
      const message = 'Everything up to the last COMMIT was saved. ROLLBACK undid the rest.';
      return <EmptyState icon="arrow-undo-outline" title="Partly saved" message={message} />;
    }
    if (batch.transactionOutcome === 'rolled_back') {
      const message =
        result.type === 'count'
          ? `It would have changed ${formatQuantity(result.rowCount, 'row')}.`
          : 'ROLLBACK undid the transaction.';
      return <EmptyState icon="arrow-undo-outline" title="Not saved" message={message} />;
    }
    if (result.type === 'count' && result.rowCount === 0) {
      return (
        <EmptyState icon="remove-outline" title="Nothing changed" message="The statement ran and affected no rows." />
      );
    }
    return <EmptyState icon="checkmark" tone="success" title="Success" message={`The SQL ran on ${name}.`} />;
  }
  return <ScrollBody>{renderContent()}</ScrollBody>;
}

export function SuccessView({ run }: { run: SucceededRun }): ReactElement {
  const { name } = useProject();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { batch, result } = run;
  const notices = getRunNotices(run);
  const isCommitted = batch.transactionOutcome === 'committed';

  return (
    <>
      <StatusLine
        icon={isCommitted ? 'checkmark-circle' : 'arrow-undo-circle'}
        color={isCommitted ? 'success' : 'warning'}
        text={formatRunSummary(run)}
      >
        {result.type === 'rows' && result.rows.length > 0 && (
          <IconButton isPlain icon="share-outline" label="Export" onPress={() => setIsExportOpen(true)} />
        )}
      </StatusLine>
      {notices.length > 0 && (
        <Toolbar>
          {notices.map((notice) => (
            <Banner key={notice.title} {...notice} />
          ))}
        </Toolbar>
      )}
      <ResultBody run={run} />
      {isExportOpen && result.type === 'rows' && (
        <ExportSheet
          fileName={`${name}-query`}
          columnNames={result.columnNames}
          sources={[
            {
              label: 'Rows shown',
              description: formatQuantity(result.rows.length, 'row'),
              loadRows: async () => result.rows,
            },
          ]}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
