/** Rising page numbers as they are written: 2, 3, 4, 9 gives "2–4" and "9". */
export const pageRanges = (pages: number[]): string[] => {
  const starts = pages.filter((page, index) => pages[index - 1] !== page - 1);
  const ends = pages.filter((page, index) => pages[index + 1] !== page + 1);
  return starts.map((start, index) => (start === ends[index] ? `${start}` : `${start}–${ends[index]}`));
};
