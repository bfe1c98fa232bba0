import { useLoaded } from '../../components/useLoaded';
import { library } from '../../course';
import { bookOpenedBy } from '../../learning/readability';
import { hasMembership } from '../../stores/family';
import { getReviewItems } from '../../stores/learner';
import { learnedIn } from './useReadableBooks';

async function findBook(lesson) {
  const books = (await library.loadShelves()).filter(
    ({ kind, premium }) => kind === 'book' && (!premium || hasMembership()),
  );
  return bookOpenedBy(lesson, books, learnedIn(getReviewItems()));
}

/** The picture book that finishing this lesson lets the child read. It is never a locked one. */
export const useNewBook = (lesson) => useLoaded(() => findBook(lesson), lesson.id).value;
