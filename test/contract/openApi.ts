import Ajv, { type Options } from 'ajv';
import addFormats from 'ajv-formats';

type Content = Record<string, { schema?: object }>;

export interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: object }[];
  requestBody?: { required?: boolean; content: Content };
  responses: Record<string, { content?: Content }>;
}

export interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: object;
}

export interface OperationMatch {
  /** For example "GET /v1/projects/{ref}". */
  label: string;
  operation: Operation;
  pathParameters: Record<string, string>;
}

/** Returns one message for each way in which `value` violates `schema`. */
export type SchemaValidator = (schema: object, value: unknown) => string[];

/** Rewrites the OpenAPI 3.0 keywords whose meaning differs from JSON Schema. */
function convertSchemaKeywords(_key: string, node: unknown): unknown {
  if (typeof node !== 'object' || node === null || Array.isArray(node)) return node;
  const schema: Record<string, unknown> = { ...node };
  for (const [exclusiveKeyword, keyword] of [
    ['exclusiveMinimum', 'minimum'],
    ['exclusiveMaximum', 'maximum'],
  ]) {
    if (typeof schema[exclusiveKeyword] === 'boolean') {
      schema[exclusiveKeyword] = schema[exclusiveKeyword] ? schema[keyword] : undefined;
    }
  }
  const { nullable, ...nonNullSchema } = schema;
  if (typeof nullable !== 'boolean' || schema.type) return schema;
  return nullable ? { anyOf: [{ type: 'null' }, nonNullSchema] } : nonNullSchema;
}

export function parseOpenApiDocument(text: string): OpenApiDocument {
  return JSON.parse(text.replaceAll('"#/components/', '"openapi#/components/'), convertSchemaKeywords);
}

export function createSchemaValidator(document: OpenApiDocument, options: Options = {}): SchemaValidator {
  const ajv = new Ajv({ strict: false, allErrors: true, logger: false, unicodeRegExp: false, ...options });
  addFormats(ajv);
  ajv.addSchema({ components: document.components }, 'openapi');
  return (schema, value) => {
    const validate = ajv.compile(schema);
    validate(value);
    return (validate.errors ?? []).map(({ instancePath, message, params }) =>
      [instancePath.replace(/\/\d+/g, '/*'), message, params.additionalProperty].filter(Boolean).join(' '),
    );
  };
}

/** Of several matching path templates, the one with the fewest parameters wins. */
export function findOperation(document: OpenApiDocument, method: string, pathname: string): OperationMatch | undefined {
  const matches = Object.entries(document.paths).flatMap(([template, operations]) => {
    const operation = operations[method.toLowerCase()];
    const pattern = template.replaceAll('.', '\\.').replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = operation && new RegExp(`^${pattern}$`).exec(pathname);
    return match ? [{ label: `${method} ${template}`, operation, pathParameters: { ...match.groups } }] : [];
  });
  const countParameters = (match: OperationMatch): number => Object.keys(match.pathParameters).length;
  return matches.sort((first, second) => countParameters(first) - countParameters(second))[0];
}
