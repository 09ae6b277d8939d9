import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ExchangeRequest, ExchangeResponse } from '../../api/exchange';
import type { RestEndpoint } from '../../api/restEndpoints';
import type { Explanation } from '../../components/exchange/ExplanationCard';
import { ResponseSheet } from '../../components/exchange/ResponseSheet';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { explainRestResponse, type RestExplanation } from './restExplanation';

interface RestResponseSheetProps {
  endpoint: RestEndpoint;
  request: ExchangeRequest;
  response: ExchangeResponse;
  onClose: () => void;
}

export function RestResponseSheet({ endpoint, request, response, onClose }: RestResponseSheetProps): ReactElement {
  const { ref } = useProject();
  const explanation = explainRestResponse(endpoint, request, response);

  function attachAction({ destination, ...text }: RestExplanation): Explanation {
    const table = { schemaName: endpoint.schemaName, tableName: endpoint.name };
    const actions = {
      policies: { label: 'Open policies', onPress: () => router.push(routes.tablePolicies(ref, table)) },
      roles: { label: 'Open roles', onPress: () => router.push(routes.roles(ref)) },
    };
    return { ...text, action: destination && actions[destination] };
  }

  return (
    <ResponseSheet
      request={request}
      response={response}
      explanation={explanation && attachAction(explanation)}
      onClose={onClose}
    />
  );
}
