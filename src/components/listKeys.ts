/**
 * FlashList holds its first visible key in position when rows are reordered. A constant key for
 * row 0 therefore keeps a list that is at the top there, where a new alarm or report appears.
 */
export function getRowKey({ id }: { id: string }, index: number): string {
  return index === 0 ? '#first' : id;
}
