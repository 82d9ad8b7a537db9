/** Returns the item with the highest scores, compared in order. The earliest item wins a tie. */
export function findBest<Item>(
  items: readonly Item[],
  getScores: (item: Item) => (number | boolean)[],
): Item | undefined {
  const entries = items.map((item) => ({ item, scores: getScores(item).map(Number) }));
  entries.sort((a, b) => b.scores.map((score, index) => score - (a.scores[index] ?? 0)).find(Boolean) ?? 0);
  return entries[0]?.item;
}
