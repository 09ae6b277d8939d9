import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { ExchangeResponse } from '../../api/exchange';
import { ExchangeFooter } from '../../components/exchange/ExchangeFooter';
import type { Explanation } from '../../components/exchange/ExplanationCard';
import { JsonBodyField } from '../../components/exchange/JsonBodyField';
import { KeyRoleField } from '../../components/exchange/KeyRoleField';
import { RequestPreview } from '../../components/exchange/RequestPreview';
import { ResponseSheet } from '../../components/exchange/ResponseSheet';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useExchange } from '../../hooks/useExchange';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { HeaderFields } from './HeaderFields';
import { explainInvocation } from './invocationExplanation';
import { buildInvocationRequest, INVOCATION_METHODS, invocationSchema, type InvocationValues } from './invocationForm';

const METHOD_OPTIONS = INVOCATION_METHODS.map((method) => ({ value: method, label: method }));
const DEFAULT_VALUES: InvocationValues = { method: 'POST', keyRole: 'public', body: '', headers: [] };

export function InvokeScreen({ slug }: { slug: string }): ReactElement {
  const project = useProject();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(invocationSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const [method, keyRole, body, headers] = useWatch({ control, name: ['method', 'keyRole', 'body', 'headers'] });
  const request = buildInvocationRequest(slug, { method, keyRole, body, headers });
  // A function can write whatever its method is.
  const exchange = useExchange({ isRead: false });
  const { result } = exchange;

  const hasTypedInput = request.body !== undefined || request.headers.length > 0;
  const isSent = JSON.stringify(request) === JSON.stringify(result?.input.request);
  const guard = useUnsavedChangesGuard(hasTypedInput && !isSent);
  const invoke = handleSubmit((values) => exchange.send({ request: buildInvocationRequest(slug, values) }));

  function getExplanation(response: ExchangeResponse): Explanation | null {
    const explanation = explainInvocation(response);
    if (!explanation) return null;
    const { title, message, hasLogs } = explanation;
    const logsAction = { label: 'Open logs', onPress: () => router.push(routes.logs(project.ref, 'functions')) };
    return { title, message, action: hasLogs ? logsAction : undefined };
  }

  return (
    <Screen title={`Invoke ${slug}`} subtitle={project.name}>
      <ScrollBody
        footer={<ExchangeFooter exchange={exchange} sendButton={{ label: 'Invoke', onPress: () => void invoke() }} />}
      >
        <SegmentedControl options={METHOD_OPTIONS} value={method} onChange={(value) => setValue('method', value)} />
        {method !== 'GET' && <JsonBodyField control={control} name="body" label="JSON body" />}
        <HeaderFields control={control} />
        <KeyRoleField value={keyRole} onChange={(value) => setValue('keyRole', value)} />
        <RequestPreview request={request} />
      </ScrollBody>
      {result && exchange.isResultOpen && (
        <ResponseSheet
          request={result.input.request}
          response={result.response}
          explanation={getExplanation(result.response)}
          onClose={() => exchange.setIsResultOpen(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
