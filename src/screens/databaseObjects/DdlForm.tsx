import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { SqlPreview } from '../../components/SqlPreview';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import type { SqlStatement } from '../../sql/statement';
import { executeDdl } from './executeDdl';

interface StatementSource<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** Returns null when there is nothing to change. */
  buildStatement: (values: Output) => SqlStatement | null;
}

interface DdlFormProps<Values extends FieldValues, Output> extends StatementSource<Values, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Defaults to running the statement. */
  execute?: (statement: SqlStatement) => Promise<void>;
  actionLabel: string;
  failureTitle: string;
  children: ReactNode;
}

/** The body of a form that runs DDL. The preview and the request both come from `buildStatement`. */
export function DdlForm<Values extends FieldValues, Output>({
  form,
  schema,
  buildStatement,
  execute,
  actionLabel,
  failureTitle,
  children,
}: DdlFormProps<Values, Output>): ReactElement {
  const { client } = useProject();
  const { isDirty, errors } = useFormState({ control: form.control });
  const guard = useUnsavedChangesGuard(isDirty);
  const write = useWrite({
    execute: (statement: SqlStatement) => (execute ? execute(statement) : executeDdl(client, statement)),
    invalidates: [['catalog']],
    onSuccess: () => guard.leave(),
  });

  async function submitValues(values: Output): Promise<void> {
    const statement = buildStatement(values);
    if (statement) await write.run(statement);
    else guard.leave();
  }

  return (
    <FormProvider {...form}>
      <ScrollBody
        footer={
          <>
            <WriteStatus write={write} failureTitle={failureTitle} />
            {Object.keys(errors).length > 0 && (
              <Text variant="label" color="error" isCentered>
                Check the marked fields.
              </Text>
            )}
            <Button
              label={actionLabel}
              isLoading={write.isPending}
              isDisabled={write.isDisabled}
              onPress={() => form.handleSubmit(submitValues)()}
            />
          </>
        }
      >
        {children}
        <StatementPreview schema={schema} buildStatement={buildStatement} />
      </ScrollBody>
      {guard.dialog}
    </FormProvider>
  );
}

function StatementPreview<Values, Output>({ schema, buildStatement }: StatementSource<Values, Output>): ReactElement {
  const result = schema.safeParse(useWatch());
  if (!result.success) return <SqlPreview sql={`-- ${result.error.issues[0]?.message}`} />;
  return <SqlPreview sql={buildStatement(result.data)?.query ?? '-- Nothing has changed yet.'} />;
}
