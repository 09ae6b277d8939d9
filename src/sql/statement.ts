/** The body of a request to the query endpoint. With `parameters`, `query` must be a single statement. */
export interface SqlStatement {
  query: string;
  parameters?: (string | null)[];
}

export interface TableName {
  schemaName: string;
  tableName: string;
}
