/** Keywords that are highlighted. Unreserved keywords that are common column names (name, type, value) are absent. */
export const SQL_KEYWORDS: ReadonlySet<string> = new Set(
  `add after all alter analyze and any array as asc atomic before begin between by call cascade case cast check column
  commit concurrently conflict constraint create cross declare default definer delete desc disable distinct do drop each
  else elsif enable end except exception execute exists explain extension false fetch filter for foreign from full
  function grant group having if ilike immutable in index inner insert instead intersect into invoker is join key
  language lateral left level like limit loop materialized not nothing null nulls offset on only or order outer over
  partition perform permissive policy primary procedure raise recursive references rename replace restrict restrictive
  return returning returns revoke right role rollback row schema security select sequence set stable statement table then
  to trigger true truncate union unique update using vacuum values view volatile when where window with`.split(/\s+/),
);
