import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { RestEndpoint } from '../../api/restEndpoints';
import { Button } from '../../components/Button';
import { ExchangeFooter } from '../../components/exchange/ExchangeFooter';
import { JsonBodyField } from '../../components/exchange/JsonBodyField';
import { KeyRoleField } from '../../components/exchange/KeyRoleField';
import { RequestPreview } from '../../components/exchange/RequestPreview';
import { FormTextField } from '../../components/FormTextField';
import { Group } from '../../components/Group';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { useExchange, type ExchangeInput } from '../../hooks/useExchange';
import { useProject } from '../../hooks/useProject';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { useServices } from '../../services/ServicesContext';
import type { Confirmation } from '../../state/confirmation';
import { space } from '../../theme';
import {
  buildBodyTemplate,
  createExplorerSchema,
  getDefaultValues,
  getRequestParts,
  TABLE_METHODS,
  type ExplorerValues,
} from './explorerForm';
import { QueryFields } from './QueryFields';
import { describeFilter } from './restFilters';
import { buildCurlCommand, buildRestRequest } from './restRequest';
import { RestResponseSheet } from './RestResponseSheet';

const METHOD_OPTIONS = TABLE_METHODS.map((method) => ({ value: method, label: method }));

function buildDeleteConfirmation({ schemaName, name }: RestEndpoint, { filters }: ExplorerValues): Confirmation {
  return {
    title: 'Delete the matching rows?',
    subject: `${schemaName}.${name}`,
    message: `This deletes every row where ${filters.map(describeFilter).join(' and ')}, at once, on the live database.`,
    objectName: name,
    actionLabel: 'Delete rows',
    level: 'if_enabled',
  };
}

/** Carries a typed body across a change of schema, which remounts the form. */
export interface BodyDraftProps {
  initialBody: string;
  onBodyChange: (body: string) => void;
}

interface RequestFormProps extends BodyDraftProps {
  endpoints: RestEndpoint[];
  initialEndpoint: RestEndpoint;
  onRefresh: () => unknown;
}

export function RequestForm({
  endpoints,
  initialEndpoint,
  initialBody,
  onBodyChange,
  onRefresh,
}: RequestFormProps): ReactElement {
  const { clipboard, haptics } = useServices();
  const { client } = useProject();
  const [selectedEndpoint, setSelectedEndpoint] = useState(initialEndpoint);
  // A refresh never moves a half-built request to another table, even when its own table is gone.
  const endpoint = endpoints.find(({ id }) => id === selectedEndpoint.id) ?? selectedEndpoint;

  const { control, handleSubmit, setValue, reset, clearErrors, formState } = useForm({
    resolver: zodResolver(createExplorerSchema(endpoint)),
    defaultValues: { ...getDefaultValues(endpoint), body: initialBody },
  });
  const values = useWatch({ control, compute: (formValues: ExplorerValues) => formValues });
  const { method } = values;
  const { isTableWrite, hasBody, hasLimit } = getRequestParts(endpoint, values);
  const request = buildRestRequest(endpoint, values);
  const curlCommand = buildCurlCommand(client.host.url, request);

  const exchange = useExchange<ExchangeInput & { endpoint: RestEndpoint }>({ isRead: method === 'GET' });
  const { result } = exchange;
  const [sentMethod, setSentMethod] = useState<ExplorerValues['method'] | null>(null);
  const [copiedCommand, setCopiedCommand] = useState<string | null>(null);
  const hasTypedBody = hasBody && values.body.trim() !== '';
  const guard = useUnsavedChangesGuard(hasTypedBody && request.body !== result?.input.request.body);

  useEffect(() => onBodyChange(values.body), [onBodyChange, values.body]);

  function selectEndpoint(endpointId: string): void {
    const nextEndpoint = endpoints.find(({ id }) => id === endpointId);
    if (!nextEndpoint || nextEndpoint.id === endpoint.id) return;
    setSelectedEndpoint(nextEndpoint);
    reset({ ...getDefaultValues(nextEndpoint), keyRole: values.keyRole, limit: values.limit, body: values.body });
    exchange.clearError();
  }

  function selectMethod(nextMethod: ExplorerValues['method']): void {
    setValue('method', nextMethod);
    clearErrors();
    exchange.clearError();
  }

  function sendRequest(validValues: ExplorerValues): Promise<void> {
    setSentMethod(validValues.method);
    return exchange.send({
      endpoint,
      request: buildRestRequest(endpoint, validValues),
      confirmation: validValues.method === 'DELETE' ? buildDeleteConfirmation(endpoint, validValues) : undefined,
    });
  }

  async function copyCurlCommand(): Promise<void> {
    await clipboard.writeText(curlCommand);
    haptics.play('selection');
    setCopiedCommand(curlCommand);
  }

  const footer = (
    <ExchangeFooter
      exchange={exchange}
      isFailedRequestRead={sentMethod === 'GET'}
      sendButton={{
        label: `Send ${method}`,
        variant: method === 'DELETE' ? 'destructive' : 'primary',
        onPress: () => void handleSubmit(sendRequest)(),
      }}
    />
  );

  return (
    <>
      <ScrollBody footer={footer} onRefresh={onRefresh}>
        <SelectField
          isMono
          label="Table or function"
          options={endpoints.map(({ id, name, kind, signature }) => ({
            value: id,
            label: name,
            metadata: kind === 'function' ? `function (${signature})` : kind,
          }))}
          value={endpoint.id}
          placeholder={endpoint.name}
          onChange={selectEndpoint}
        />
        {endpoint.kind !== 'function' && (
          <SegmentedControl options={METHOD_OPTIONS} value={method} onChange={selectMethod} />
        )}
        <QueryFields
          endpoint={endpoint}
          values={values}
          filterError={formState.errors.filters?.message}
          onColumnsChange={(columnNames) => setValue('columnNames', columnNames)}
          onFiltersChange={(filters) => setValue('filters', filters, { shouldValidate: formState.isSubmitted })}
          onOrderChange={(order) => setValue('order', order)}
        />
        {hasBody && (
          <JsonBodyField
            control={control}
            name="body"
            label={endpoint.kind === 'function' ? 'Arguments as JSON' : 'JSON body'}
            help={endpoint.signature || undefined}
            template={method === 'POST' ? buildBodyTemplate(endpoint) : undefined}
          />
        )}
        <View style={styles.fieldRow}>
          <View style={styles.wideField}>
            <KeyRoleField value={values.keyRole} onChange={(keyRole) => setValue('keyRole', keyRole)} />
          </View>
          {hasLimit && (
            <View style={styles.narrowField}>
              <FormTextField
                isCode
                control={control}
                name="limit"
                label="Limit"
                placeholder="None"
                keyboardType="number-pad"
              />
            </View>
          )}
        </View>
        {isTableWrite && (
          <Group>
            <SwitchRow
              title="Return the changed rows"
              value={values.returnsRows}
              onChange={(returnsRows) => setValue('returnsRows', returnsRows)}
            />
          </Group>
        )}
        <View>
          <RequestPreview request={request} />
          <Button
            isCompact
            variant="link"
            icon={copiedCommand === curlCommand ? 'checkmark' : 'copy-outline'}
            label={copiedCommand === curlCommand ? 'Copied, without the key' : 'Copy as curl'}
            onPress={() => void copyCurlCommand()}
            style={styles.copyButton}
          />
        </View>
      </ScrollBody>
      {result && exchange.isResultOpen && (
        <RestResponseSheet
          endpoint={result.input.endpoint}
          request={result.input.request}
          response={result.response}
          onClose={() => exchange.setIsResultOpen(false)}
        />
      )}
      {guard.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: space.sm },
  wideField: { flex: 2 },
  narrowField: { flex: 1 },
  copyButton: { alignSelf: 'flex-start' },
});
