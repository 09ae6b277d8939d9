import { getCommand } from './statementKinds';
import { hasUnicodeEscapes, type ParsedStatement, type SyntaxToken } from './statementSplitting';
import { getIdentifierName, getStringValue, isNameToken, isStringToken } from './tokenValues';

const TRANSACTION_COMMANDS = ['begin', 'start', 'commit', 'end', 'rollback', 'abort', 'savepoint', 'release'];
const READ_ONLY_SETTING = /^(?:default_)?transaction_read_only$/i;
const MODE_CHANGING_TARGETS = ['transaction', 'characteristics', 'all'];

export type ReadOnlyViolation = 'transaction_control' | 'read_only_setting' | 'code_block';

/** A computed setting name counts, because it could be the read-only setting. */
function callsSetConfigOnReadOnly(tokens: SyntaxToken[]): boolean {
  return tokens.some((token, index) => {
    if (!isNameToken(token) || getIdentifierName(token) !== 'set_config') return false;
    const [parenthesis, nameToken, separator] = tokens.slice(index + 1, index + 4);
    if (parenthesis?.keyword !== '(') return false;
    const isLiteralName = nameToken && isStringToken(nameToken) && separator?.keyword === ',';
    return !isLiteralName || READ_ONLY_SETTING.test(getStringValue(nameToken));
  });
}

function setsReadOnly(tokens: SyntaxToken[]): boolean {
  const target = tokens.find(({ keyword }, index) => index > 0 && keyword !== 'session' && keyword !== 'local');
  if (!target) return false;
  return (
    MODE_CHANGING_TARGETS.includes(target.keyword) ||
    READ_ONLY_SETTING.test(getIdentifierName(target)) ||
    hasUnicodeEscapes(tokens)
  );
}

/** Returns how `statement` could leave the read-only transaction that the endpoint starts, or null. */
export function findReadOnlyViolation(statement: ParsedStatement): ReadOnlyViolation | null {
  const { tokens } = statement;
  const command = getCommand(statement);
  if (TRANSACTION_COMMANDS.includes(command)) return 'transaction_control';
  if (command === 'prepare' && tokens[1]?.keyword === 'transaction') return 'transaction_control';
  if (command === 'do' || command === 'call') return 'code_block';

  const changesSetting = command === 'set' || command === 'reset' ? setsReadOnly(tokens) : command === 'discard';
  return changesSetting || callsSetConfigOnReadOnly(tokens) ? 'read_only_setting' : null;
}
