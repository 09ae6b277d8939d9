import { getTokenEnd, tokenizeSql } from '../tokenizer';
import { hasKeyword, splitStatements, type SyntaxToken, type TextRange } from './statementSplitting';
import { getDollarTagLength, getIdentifierName, getStringValue, isNameToken, isStringToken } from './tokenValues';

export const SECRET_PLACEHOLDER = '<retype secret>';

const STRING_REPLACEMENT = `'${SECRET_PLACEHOLDER}'`;
const COMMENT_REPLACEMENT = '/* secret removed */';

/** Text without a match holds no secret, which spares most keystrokes a scan. */
const SECRET_INDICATOR = /passw|pwd|secret|crypt|:\/\/|sbp_|eyJ|\b(?:role|user)\s/i;
const PASSWORD_NAME = /passw(?:or)?d$|^pwd$|(?:decrypted|jwt|client)_secret$|secret_access_key$/i;
const PASSWORD_FUNCTIONS = ['crypt', 'pgp_sym_encrypt', 'pgp_sym_decrypt'];
/** The position of `new_secret` among the parameters of each Vault function. */
const VAULT_VALUE_INDEXES = new Map([
  ['create_secret', 0],
  ['update_secret', 1],
]);
const VALUE_TERMINATORS = [',', 'from', 'where', 'and', 'or', 'valid', 'returning', 'order', 'group'];
/** A connection string, a JSON member, a platform key or a JWT, such as a legacy service role key. */
const INLINE_SECRET =
  /password"?\s*(?:=|:(?!=))\s*[^\s'%$]|:\/\/[^\s:@/]+:[^\s@/]+@|\bsb(?:_secret|p)_\w{8}|\beyJ[\w-]{8,200}\.eyJ/i;
/** SQL that sets a secret, inside a string or a comment. */
const NESTED_SECRET =
  /password"?\s*(?:=\s*)?(?:e?'\S|\$\w*\$)|(?:create_secret|update_secret|\bcrypt)"?\s*\([^)]*['$]/i;
/** Dynamic SQL that is completed with a password. */
const PASSWORD_TEMPLATE = /\b(?:role|user|with|login|encrypted)(?: \S+)? password %|\spassword '?$/i;

interface Redaction extends TextRange {
  replacement: string;
}

function redactTokens(tokens: SyntaxToken[]): Redaction[] {
  const [firstToken] = tokens;
  const lastToken = tokens.at(-1);
  if (!firstToken || !lastToken) return [];
  if (tokens.length === 1 && isStringToken(firstToken) && ['', SECRET_PLACEHOLDER].includes(getStringValue(firstToken)))
    return [];
  return [{ start: firstToken.start, end: getTokenEnd(lastToken), replacement: STRING_REPLACEMENT }];
}

function redactStrings(tokens: SyntaxToken[]): Redaction[] {
  return tokens.flatMap((token, index) =>
    isStringToken(token) && tokens[index - 2]?.keyword !== 'gen_salt' ? redactTokens([token]) : [],
  );
}

/** The tokens from `startIndex` until the enclosing parenthesis closes or one of `terminators` occurs beside them. */
function readUntil(tokens: SyntaxToken[], startIndex: number, depth: number, terminators: string[]): SyntaxToken[] {
  const result: SyntaxToken[] = [];
  for (let token = tokens[startIndex]; token; token = tokens[startIndex + result.length]) {
    if (token.depth < depth || (token.depth === depth && terminators.includes(token.keyword))) break;
    result.push(token);
  }
  return result;
}

/** Returns the value passed to the Vault function whose opening parenthesis is at `parenthesisIndex`. */
function findVaultValue(tokens: SyntaxToken[], parenthesisIndex: number, valueIndex: number): SyntaxToken[] {
  const depth = (tokens[parenthesisIndex]?.depth ?? 0) + 1;
  let startIndex = parenthesisIndex + 1;
  for (let argumentIndex = 0; ; argumentIndex += 1) {
    const argument = readUntil(tokens, startIndex, depth, [',']);
    const isNamed = /^(?:=>|:=)$/.test(`${argument[1]?.text}${argument[2]?.text}`);
    if (isNamed && argument[0] && getIdentifierName(argument[0]) === 'new_secret') return argument.slice(3);
    if (!isNamed && argumentIndex === valueIndex) return argument;
    startIndex += argument.length + 1;
    if (tokens[startIndex - 1]?.keyword !== ',') return [];
  }
}

/** A mistyped literal, in double or curly quotes, is as secret as a correct one. */
function isMistypedLiteral(token: SyntaxToken | undefined): boolean {
  return token !== undefined && /^["‘’“”`]/.test(token.text);
}

function isLiteralValue([firstToken]: SyntaxToken[]): boolean {
  return isStringToken(firstToken) || isMistypedLiteral(firstToken) || firstToken?.type === 'number';
}

/** The `new_secret` argument of each Vault call that has one. */
function listVaultValues(tokens: SyntaxToken[]): SyntaxToken[][] {
  return tokens.flatMap((token, index) => {
    const valueIndex = isNameToken(token) ? VAULT_VALUE_INDEXES.get(getIdentifierName(token)) : undefined;
    if (valueIndex === undefined || tokens[index + 1]?.keyword !== '(') return [];
    const value = findVaultValue(tokens, index + 1, valueIndex);
    return value.length === 0 || value[0]?.keyword === 'null' ? [] : [value];
  });
}

/** True when a secret comes from a variable, a parameter or an expression, and so from any string of the batch. */
function hasComputedSecret(tokens: SyntaxToken[]): boolean {
  return (
    !listVaultValues(tokens).every(isLiteralValue) ||
    tokens.some((token) => token.type === 'string' && PASSWORD_TEMPLATE.test(getStringValue(token)))
  );
}

function isRoleStatement(tokens: SyntaxToken[]): boolean {
  return hasKeyword(tokens.slice(0, 1), 'create', 'alter') && hasKeyword(tokens.slice(1, 2), 'role', 'user');
}

/** Outside VALID UNTIL and SET, the only string of a role statement is a password, however its keyword is misspelled. */
function findRoleStrings(tokens: SyntaxToken[]): Redaction[] {
  if (!isRoleStatement(tokens) || hasKeyword(tokens, 'set')) return [];
  return redactStrings(tokens.filter((token, index) => token.depth === 0 && tokens[index - 1]?.keyword !== 'until'));
}

function findPasswords(tokens: SyntaxToken[]): Redaction[] {
  const names = tokens.map((token) => (isNameToken(token) ? getIdentifierName(token) : ''));
  // INSERT and `set (a, b) = (...)` list their values apart from their columns.
  const hasColumnList =
    hasKeyword(tokens, 'insert') ||
    tokens.some(({ keyword }, index) => keyword === 'set' && tokens[index + 1]?.keyword === '(');
  const isVaultWrite =
    hasKeyword(tokens, 'insert', 'update') &&
    names.some((name, index) => name === 'vault' && names[index + 2] === 'secrets');
  if (isVaultWrite || (hasColumnList && names.some((name) => PASSWORD_NAME.test(name)))) return redactStrings(tokens);

  return tokens.flatMap((token, index) => {
    const name = names[index] ?? '';
    const nextToken = tokens[index + 1];

    if (PASSWORD_FUNCTIONS.includes(name) && nextToken?.keyword === '(') {
      return redactStrings(readUntil(tokens, index + 2, token.depth + 1, []));
    }
    if (!PASSWORD_NAME.test(isStringToken(token) ? getStringValue(token) : name)) return [];

    // A string such as 'password' is a key, as in json_build_object, when a comma and its value follow.
    if (isStringToken(token) && (nextToken?.keyword !== ',' || /\s/.test(token.text))) return [];
    const value = readUntil(tokens, index + (isStringToken(token) ? 2 : 1), token.depth, VALUE_TERMINATORS);
    const isMalformed = isRoleStatement(tokens) && !isStringToken(nextToken) && nextToken?.keyword !== 'null';
    return isMalformed || (value[0]?.keyword === '=' && isMistypedLiteral(value[1]))
      ? redactTokens(value.slice(value[0]?.keyword === '=' ? 1 : 0))
      : redactStrings(value);
  });
}

/** `isNested` is true inside a dollar-quoted body, where further bodies are matched by pattern instead of parsed. */
function findSecrets(sql: string, isNested: boolean): Redaction[] {
  if (!SECRET_INDICATOR.test(sql)) return [];
  const embeddedSecrets = tokenizeSql(sql).flatMap((token): Redaction[] => {
    if (token.type !== 'comment' && !isStringToken(token)) return [];
    const text = token.type === 'comment' ? token.text : getStringValue(token);
    const isBody = token.type === 'dollar_string' && !isNested;
    if (isBody) {
      const bodyStart = token.start + getDollarTagLength(token);
      const bodySecrets = findSecrets(text, true);
      if (bodySecrets.length > 0) {
        return bodySecrets.map((secret) => ({
          ...secret,
          start: bodyStart + secret.start,
          end: bodyStart + secret.end,
        }));
      }
    }
    const remainingText = text.replaceAll(STRING_REPLACEMENT, ' null');
    if (!INLINE_SECRET.test(remainingText) && (isBody || !NESTED_SECRET.test(remainingText))) return [];
    const replacement = token.type === 'comment' ? COMMENT_REPLACEMENT : STRING_REPLACEMENT;
    return [{ start: token.start, end: getTokenEnd(token), replacement }];
  });

  const statements = splitStatements(sql).map(({ tokens }) => tokens);
  return [
    ...embeddedSecrets,
    ...statements.flatMap(findPasswords),
    ...statements.flatMap(findRoleStrings),
    ...statements.flatMap(listVaultValues).filter(isLiteralValue).flatMap(redactTokens),
    ...(statements.some(hasComputedSecret) ? statements.flatMap(redactStrings) : []),
  ];
}

/** True when `sql` holds a password or a Vault value, and so must not be written to the device. */
export function containsSecret(sql: string): boolean {
  return findSecrets(sql, false).length > 0;
}

/** Replaces each password and Vault value with a placeholder. */
export function redactSecrets(sql: string): string {
  const secrets = findSecrets(sql, false).sort((a, b) => a.start - b.start || b.end - a.end);
  let redactedSql = '';
  let offset = 0;
  for (const { start, end, replacement } of secrets) {
    if (start >= offset) redactedSql += sql.slice(offset, start) + replacement;
    offset = Math.max(offset, end);
  }
  return redactedSql + sql.slice(offset);
}
