import type { RecordedExchange } from '../../dev/server/middleware/contractRecording';
import { createSchemaValidator, findOperation, type OpenApiDocument, type Operation } from './openApi';

const JSON_TYPE = 'application/json';

export interface ExchangeReport {
  operationLabel: string;
  problems: string[];
}

function buildParameterSchema({ parameters = [] }: Operation): object {
  const urlParameters = parameters.filter((parameter) => parameter.in === 'path' || parameter.in === 'query');
  return {
    type: 'object',
    properties: Object.fromEntries(urlParameters.map(({ name, schema }) => [name, schema])),
    required: urlParameters.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: false,
  };
}

export function createExchangeValidator(document: OpenApiDocument): (exchange: RecordedExchange) => ExchangeReport {
  const validateBody = createSchemaValidator(document);
  const validateParameters = createSchemaValidator(document, { coerceTypes: true });
  // ajv caches compiled schemas by identity.
  const parameterSchemas = new Map<Operation, object>();

  function findParameterProblems(operation: Operation, values: Record<string, string>): string[] {
    const schema = parameterSchemas.get(operation) ?? buildParameterSchema(operation);
    parameterSchemas.set(operation, schema);
    const parsedValues = Object.entries(values).map(([name, value]) => {
      const parameterSchema = operation.parameters?.find((parameter) => parameter.name === name)?.schema ?? {};
      return [name, 'items' in parameterSchema ? value.split(',') : value];
    });
    return validateParameters(schema, Object.fromEntries(parsedValues)).map((problem) => `parameters: ${problem}`);
  }

  function findRequestBodyProblems({ requestBody }: Operation, body: string): string[] {
    if (body === '') return requestBody?.required ? ['request body: is required'] : [];
    const schema = requestBody?.content[JSON_TYPE]?.schema;
    if (!schema) return ['request body: is not declared'];
    return validateBody(schema, JSON.parse(body)).map((problem) => `request body: ${problem}`);
  }

  function findResponseProblems({ responses }: Operation, exchange: RecordedExchange): string[] {
    const { status, contentType, responseBody } = exchange;
    // The document omits most error statuses that the platform sends, such as 400 for an SQL error.
    if (!responses[status]) return status < 400 ? [`response: status ${status} is not declared`] : [];
    const { content } = responses[status];
    if (!content) return [];
    const mediaType = contentType?.split(';')[0] ?? 'none';
    if (!content[mediaType]) return [`response ${status}: content type ${mediaType} is not declared`];
    if (mediaType !== JSON_TYPE) return [];
    const problems = validateBody(content[mediaType].schema ?? {}, JSON.parse(responseBody));
    return problems.map((problem) => `response ${status}: ${problem}`);
  }

  return (exchange) => {
    const { pathname, searchParams } = new URL(exchange.path, 'http://localhost');
    const match = findOperation(document, exchange.method, pathname);
    if (!match) return { operationLabel: `${exchange.method} ${pathname}`, problems: ['is not in the document'] };

    const { label, operation, pathParameters } = match;
    // Tests of refusals send invalid requests on purpose; those only matter when the stand-in accepts them.
    const isRefused = exchange.status === 400 || exchange.status === 404;
    const requestProblems = isRefused
      ? []
      : [
          ...findParameterProblems(operation, { ...pathParameters, ...Object.fromEntries(searchParams) }),
          ...findRequestBodyProblems(operation, exchange.requestBody),
        ];
    return { operationLabel: label, problems: [...requestProblems, ...findResponseProblems(operation, exchange)] };
  };
}
