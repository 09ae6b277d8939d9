import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SqlErrorFields } from '../../../api/apiError';
import { SQL_TIMEOUT_MS } from '../../../api/projectClient';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { describeError } from '../../../components/errorDescription';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { formatDuration, SECOND_MS } from '../../../format/dates';
import type { FailedRunState } from '../execution/useSqlRunner';
import { StatusLine } from './StatusLine';

const MAX_MESSAGE_LINE_COUNT = 12;
const STATUS_LABELS = { stopped: 'Stopped', unconfirmed: 'No answer', sql: 'Failed', refused: 'Not run' };
const STOP_TITLES = { cancelled: 'Query cancelled', timeout: `Stopped at the ${SQL_TIMEOUT_MS / SECOND_MS} s limit` };

function formatLocation(text: string, offset: number): string {
  const lines = text.slice(0, offset).split('\n');
  return `line ${lines.length}, column ${[...(lines.at(-1) ?? '')].length + 1}`;
}

function SqlErrorCard({
  sqlError,
  children,
}: {
  sqlError: SqlErrorFields;
  children: ReactElement | null;
}): ReactElement {
  const { message, detail, hint, context } = sqlError;
  const fields = Object.entries({ Detail: detail, Hint: hint, Context: context }).filter(([, value]) => value);

  return (
    <Card isPadded role="alert">
      <Text variant="monoCode" color="error" selectable numberOfLines={MAX_MESSAGE_LINE_COUNT}>
        {message}
      </Text>
      {fields.map(([label, value]) => (
        <View key={label}>
          <Text variant="labelStrong" color="onSurfaceMuted">
            {label}
          </Text>
          <Text variant="monoSmall" selectable>
            {value}
          </Text>
        </View>
      ))}
      {children && <View style={styles.action}>{children}</View>}
    </Card>
  );
}

interface FailureViewProps {
  state: FailedRunState;
  /** Absent when the text has changed since the run. */
  onShowError: (() => void) | undefined;
}

export function FailureView({
  state: { run, failure, text, errorOffset },
  onShowError,
}: FailureViewProps): ReactElement {
  const { mayCommitPartially } = run.batch;
  const isError = failure.type === 'sql' || failure.type === 'refused';
  const sqlState = failure.type === 'sql' ? failure.sqlError.sqlState : undefined;
  const mayBePartlySaved = mayCommitPartially && (failure.type === 'sql' || failure.type === 'stopped');

  return (
    <>
      <StatusLine
        icon={isError ? 'close-circle' : 'alert-circle'}
        color={isError ? 'error' : 'warning'}
        text={[STATUS_LABELS[failure.type], sqlState, formatDuration(run.durationMs)].filter(Boolean).join(' · ')}
      />
      <ScrollBody>
        {failure.type === 'refused' && <ErrorBanner error={run.error} />}
        {failure.type === 'sql' && (
          <SqlErrorCard sqlError={failure.sqlError}>
            {errorOffset !== null && onShowError ? (
              <Button
                isCompact
                variant="secondary"
                label={`Go to ${formatLocation(text, errorOffset)}`}
                onPress={onShowError}
              />
            ) : null}
          </SqlErrorCard>
        )}
        {failure.type === 'stopped' && (
          <Banner
            icon="stop-circle-outline"
            title={STOP_TITLES[failure.reason]}
            message={
              mayCommitPartially ? 'The database stopped it.' : 'The database stopped it and rolled back its changes.'
            }
          />
        )}
        {failure.type === 'unconfirmed' && (
          <Banner
            icon="help-circle-outline"
            title="The statement may have completed"
            message={`${run.stopReason ? "The database didn't confirm that it stopped" : describeError(run.error).title}. Check the result before you run it again.`}
          />
        )}
        {mayBePartlySaved && (
          <Banner
            icon="git-commit-outline"
            title="Part of it may be saved"
            message="Anything that was committed before it stopped stays in the database."
          />
        )}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'flex-start' } });
