import { useMemo } from 'react';
import { canRead } from '../../learning/readability';
import { useProgress, useReviewItems } from '../../stores/learner';

export const learnedIn = (reviewItems) => new Set(Object.keys(reviewItems).filter((id) => reviewItems[id].learnedOn));

/** The ids of the picture books among `items` that this child can read now. */
export function useReadableBooks(items) {
  const progress = useProgress();
  const reviewItems = useReviewItems();
  return useMemo(() => {
    const known = learnedIn(reviewItems);
    const books = items.filter((item) => item.kind === 'book' && canRead(item, { progress, known }));
    return new Set(books.map(({ id }) => id));
  }, [items, progress, reviewItems]);
}
