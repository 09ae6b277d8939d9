import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { parseArrayLiteral } from '../../../sql/rows/arrayLiteral';
import { ArraySheet } from './ArraySheet';
import { ScalarInput, type ValueInputProps } from './ScalarInput';

/** The input for a value of any type. It edits PostgreSQL's text form, which its pickers rewrite in place. */
export function ValueInput({ trailing, ...inputProps }: ValueInputProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const { type, label, value, onChangeText } = inputProps;
  const isList = type.isArray && (value === '' || parseArrayLiteral(value) !== null);

  return (
    <>
      <ScalarInput
        {...inputProps}
        trailing={
          <>
            {isList && (
              <IconButton
                isPlain
                icon="list-outline"
                label={`Edit ${label} as a list`}
                onPress={() => setIsListOpen(true)}
              />
            )}
            {trailing}
          </>
        }
      />
      {isListOpen && (
        <ArraySheet
          title={label}
          type={type}
          text={value}
          onChangeText={onChangeText}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
