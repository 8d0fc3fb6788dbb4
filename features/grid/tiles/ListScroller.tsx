/** A phone's covered screen keeps its size and its offset, so the list's own scroll view serves. */
export const ListScroller = undefined;
