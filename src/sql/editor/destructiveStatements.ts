import { MODIFYING_COMMANDS, parseExplain, QUERY_COMMANDS } from './statementKinds';
import {
  hasKeyword,
  hasTopLevelKeyword,
  hasUnicodeEscapes,
  isRoutineDefinition,
  iterateStatements,
  splitStatements,
  type SyntaxToken,
  type TextRange,
} from './statementSplitting';
import { getIdentifierName, getStringValue, isNameToken, isStringToken } from './tokenValues';

/** `drop` includes TRUNCATE. `opaque` is code whose effect cannot be read, or text that cannot be tokenized. */
export type DestructiveEffect = 'drop' | 'delete' | 'alter' | 'update_all' | 'opaque';

export interface DestructiveStatement extends TextRange {
  effect: DestructiveEffect;
}

const DROP_WORD = /\b(?:drop|truncate)\b/i;
const EXECUTING_COMMANDS = [...QUERY_COMMANDS, ...MODIFYING_COMMANDS, 'with', 'copy', 'declare'];
const RELATION_MODIFIERS = ['global', 'local', 'temp', 'temporary', 'unlogged'];

/** True where a DELETE or UPDATE can start: first, in a WITH query, or after one and its SEARCH or CYCLE clause. */
function isCommandPosition(tokens: SyntaxToken[], index: number): boolean {
  const previousKeyword = tokens[index - 1]?.keyword;
  const clauseKeyword = tokens[index - 2]?.keyword;
  return index === 0 || previousKeyword === '(' || previousKeyword === ')' || /^(set|using)$/.test(clauseKeyword ?? '');
}

function findModificationEffect(tokens: SyntaxToken[]): DestructiveEffect | null {
  // Indexed by depth: how far the UPDATE at that depth has been read. Its own WHERE removes the entry.
  const pendingUpdates = new Map<number, 'target' | 'assignments'>();
  let hasUpdateWithoutWhere = false;
  const isMerge = hasKeyword(tokens, 'merge');

  for (const [index, { keyword, depth }] of tokens.entries()) {
    if (keyword === 'delete') {
      const isMergeAction = isMerge && tokens[index - 1]?.keyword === 'then';
      if (isMergeAction || (tokens[index + 1]?.keyword === 'from' && isCommandPosition(tokens, index))) return 'delete';
    } else if (keyword === 'update' && !pendingUpdates.has(depth) && isCommandPosition(tokens, index)) {
      if (isNameToken(tokens[index + 1])) pendingUpdates.set(depth, 'target');
    } else if (keyword === 'set' && pendingUpdates.has(depth)) {
      pendingUpdates.set(depth, 'assignments');
    } else if (keyword === 'where' && tokens[index - 1]?.keyword !== 'as') {
      pendingUpdates.delete(depth);
    } else if (keyword === ')') {
      hasUpdateWithoutWhere ||= pendingUpdates.get(depth + 1) === 'assignments';
      pendingUpdates.delete(depth + 1);
    }
  }
  return hasUpdateWithoutWhere || [...pendingUpdates.values()].includes('assignments') ? 'update_all' : null;
}

/** The code of a DO block or a routine, and its language when the statement names one. */
function readBody(tokens: SyntaxToken[]): { code: string; language: string } {
  const languageIndex = tokens.findLastIndex(({ keyword, depth }) => keyword === 'language' && depth === 0);
  const languageToken = languageIndex === -1 ? undefined : tokens[languageIndex + 1];
  const strings = tokens.filter((token) => isStringToken(token) && token.depth === 0 && token !== languageToken);
  return { code: strings.map(getStringValue).join(''), language: languageToken?.text ?? 'plpgsql' };
}

function readBodyTokens(tokens: SyntaxToken[]): SyntaxToken[] {
  return splitStatements(readBody(tokens).code).flatMap((statement) => statement.tokens);
}

function doesBodyDrop(tokens: SyntaxToken[]): boolean {
  const { code, language } = readBody(tokens);
  if (hasUnicodeEscapes(tokens)) return true;
  if (!/^['"]?(?:plpg)?sql['"]?$/i.test(language)) return DROP_WORD.test(code);

  const bodyTokens = readBodyTokens(tokens);
  if (hasKeyword(bodyTokens, 'drop', 'truncate')) return true;
  if (!hasKeyword(bodyTokens, 'execute')) return false;
  // Any string of the body may reach EXECUTE, alone or concatenated.
  const strings = bodyTokens.filter(isStringToken).map(getStringValue);
  return DROP_WORD.test(strings.join(' ')) || DROP_WORD.test(strings.join(''));
}

/** The effect of calling the routine that `tokens` define. */
function findRoutineEffect(tokens: SyntaxToken[], routines: Map<string, DestructiveEffect>): DestructiveEffect | null {
  if (doesBodyDrop(tokens)) return 'drop';
  // The tokens of a BEGIN ATOMIC body are part of the definition itself.
  const codeTokens = tokens.concat(readBodyTokens(tokens));
  const ownEffect = hasKeyword(codeTokens, 'delete', 'update', 'alter', 'execute', 'call') ? 'opaque' : null;
  return findCallEffect(codeTokens, routines) ?? ownEffect;
}

function getRoutineName(tokens: SyntaxToken[]): string {
  const nameToken = tokens[tokens.findIndex(({ keyword }) => keyword === '(') - 1];
  return nameToken ? getIdentifierName(nameToken) : '';
}

/** CREATE TABLE AS and CREATE MATERIALIZED VIEW run their query; other definitions only store theirs. */
function isCreateFromQuery(tokens: SyntaxToken[]): boolean {
  const objectType = tokens.find(({ keyword }, index) => index > 0 && !RELATION_MODIFIERS.includes(keyword))?.keyword;
  return (objectType === 'table' || objectType === 'materialized') && hasTopLevelKeyword(tokens, 'as');
}

function findCallEffect(tokens: SyntaxToken[], routines: Map<string, DestructiveEffect>): DestructiveEffect | null {
  if (routines.size === 0) return null;
  const effects = tokens.map((token, index) =>
    isNameToken(token) && tokens[index + 1]?.keyword === '(' ? routines.get(getIdentifierName(token)) : undefined,
  );
  return effects.includes('drop') ? 'drop' : (effects.find(Boolean) ?? null);
}

function getExecutedTokens(tokens: SyntaxToken[]): SyntaxToken[] {
  if (tokens[0]?.keyword !== 'explain') return tokens;
  const { innerTokens, isAnalyze } = parseExplain(tokens);
  return isAnalyze ? innerTokens : [];
}

/** `routines` has the effect of each routine that an earlier statement of the batch defines. */
function findEffect(tokens: SyntaxToken[], routines: Map<string, DestructiveEffect>): DestructiveEffect | null {
  const command = tokens[0]?.keyword ?? '';
  if (command === 'drop' || command === 'truncate') return 'drop';
  if (command === 'alter') return hasKeyword(tokens, 'drop') ? 'drop' : 'alter';
  if (command === 'do') {
    return doesBodyDrop(tokens) ? 'drop' : (findCallEffect(readBodyTokens(tokens), routines) ?? 'opaque');
  }
  if (command === 'call' || command === 'execute') return findCallEffect(tokens, routines) ?? 'opaque';

  if (command === 'create' && isCreateFromQuery(tokens)) {
    const isPrepared = tokens.some(
      ({ keyword }, index) => keyword === 'execute' && tokens[index - 1]?.keyword === 'as',
    );
    if (isPrepared) return 'opaque';
  } else if (!EXECUTING_COMMANDS.includes(command)) {
    return null;
  }
  return findCallEffect(tokens, routines) ?? findModificationEffect(tokens);
}

/** Returns the statements of `sql` that need a confirmation. Linear in the length of `sql`. */
export function findDestructiveStatements(sql: string): DestructiveStatement[] {
  const destructiveStatements: DestructiveStatement[] = [];
  const routines = new Map<string, DestructiveEffect>();

  for (const { tokens, start, end } of iterateStatements(sql)) {
    const routineEffect = isRoutineDefinition(tokens) ? findRoutineEffect(tokens, routines) : null;
    if (routineEffect && routines.get(getRoutineName(tokens)) !== 'drop') {
      routines.set(getRoutineName(tokens), routineEffect);
    }
    const effect = findEffect(getExecutedTokens(tokens), routines) ?? (tokens.at(-1)?.isUnterminated ? 'opaque' : null);
    if (effect) destructiveStatements.push({ start, end, effect });
  }
  return destructiveStatements;
}
