import { useState, type ReactElement, type ReactNode } from 'react';

import type { Extension } from '../../api/databaseObjects';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { SqlPreview } from '../../components/SqlPreview';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useSchemaNames } from '../../hooks/useSchemaNames';
import type { WriteState } from '../../hooks/useWrite';
import {
  buildCreateExtensionStatement,
  buildDropExtensionStatement,
} from '../../sql/databaseObjects/extensionStatements';
import { isManagedSchema } from '../../sql/managedSchemas';
import { useDdlWrite, useDropWrite } from './useDdlWrite';

const DEFAULT_SCHEMA_NAME = 'extensions';

// The platform's own triggers need plpgsql, and dropping supabase_vault would delete every Vault secret.
const REQUIRED_EXTENSION_NAMES = ['plpgsql', 'supabase_vault'];

interface ExtensionSheetProps {
  extension: Extension;
  onClose: () => void;
}

export function ExtensionSheet(props: ExtensionSheetProps): ReactElement {
  return props.extension.installedSchemaName === null ? <EnableSheet {...props} /> : <DisableSheet {...props} />;
}

function EnableSheet({ extension, onClose }: ExtensionSheetProps): ReactElement {
  const { fixedSchemaName, missingRequirements } = extension;
  const [schemaName, setSchemaName] = useState(DEFAULT_SCHEMA_NAME);
  const projectSchemaNames = (useSchemaNames().data ?? []).filter((name) => !isManagedSchema(name));
  const write = useDdlWrite(onClose);
  const statement = buildCreateExtensionStatement(extension, schemaName);
  const hasMissingRequirements = missingRequirements.length > 0;

  return (
    <ExtensionSheetFrame
      extension={extension}
      write={write}
      action={{ label: 'Enable', isDisabled: hasMissingRequirements, onPress: () => write.run(statement) }}
      onClose={onClose}
    >
      {hasMissingRequirements && (
        <Banner icon="git-merge-outline" title={`Enable ${missingRequirements.join(' and ')} first`} />
      )}
      {fixedSchemaName === null && (
        <SelectField
          isMono
          label="Schema"
          options={[DEFAULT_SCHEMA_NAME, ...projectSchemaNames].map((name) => ({ value: name, label: name }))}
          value={schemaName}
          onChange={setSchemaName}
        />
      )}
      <SqlPreview sql={statement.query} />
    </ExtensionSheetFrame>
  );
}

function DisableSheet({ extension, onClose }: ExtensionSheetProps): ReactElement {
  const { name } = extension;
  const write = useDropWrite(onClose);
  const statement = buildDropExtensionStatement(name);
  const isRequired = REQUIRED_EXTENSION_NAMES.includes(name);

  function dropExtension(): void {
    void write.run({
      title: 'Disable this extension?',
      subject: name,
      message:
        'Its functions, types and tables are dropped, with any data in those tables. If one of your columns, indexes or views uses it, nothing changes.',
      objectName: name,
      actionLabel: 'Disable extension',
      statement,
    });
  }

  return (
    <ExtensionSheetFrame
      extension={extension}
      write={write}
      action={{ label: 'Disable', variant: 'destructive', isDisabled: isRequired, onPress: dropExtension }}
      onClose={onClose}
    >
      {isRequired ? (
        <Banner icon="lock-closed-outline" tone="neutral" title="Supabase needs this extension." />
      ) : (
        <SqlPreview sql={statement.query} />
      )}
    </ExtensionSheetFrame>
  );
}

interface ExtensionSheetFrameProps extends ExtensionSheetProps {
  write: WriteState;
  action: ButtonProps;
  children: ReactNode;
}

function ExtensionSheetFrame({ extension, write, action, onClose, children }: ExtensionSheetFrameProps): ReactElement {
  const { name, version, description } = extension;
  return (
    <Sheet
      title={name}
      subtitle={version === null ? undefined : `version ${version}`}
      icon="extension-puzzle-outline"
      onClose={() => write.isPending || onClose()}
      footer={
        <>
          <WriteStatus write={write} failureTitle={`Couldn't ${action.label.toLowerCase()}`} />
          <Button {...action} isLoading={write.isPending} isDisabled={action.isDisabled || write.isDisabled} />
        </>
      }
    >
      {description !== null && (
        <Text variant="detail" color="onSurfaceVariant">
          {description}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
