import { useEffect, useMemo, useRef, useState } from 'react';
import { passes } from '../../../functions/core/progress.js';
import { itemsAt, openingPlace, placeAfter, placeForRetest, RESULTS, stepScoresAt } from '../../learning/lessonFlow';
import { getPlace, getReviewItems } from '../../stores/learner';
import { finishLesson, recordItem } from '../../stores/learnerActions';

function resume(pack) {
  const known = pack.cards.map(({ id }) => id).filter((id) => getReviewItems()[id]?.learnedOn);
  return openingPlace(pack, { saved: getPlace(pack.lesson.id), known, seed: Date.now() });
}

/**
 * Plays a lesson from its saved place. An answer and the place after it are saved in one write as it is given,
 * and the screen follows with `showNext`, so closing the app at any moment loses and repeats no attempt.
 */
export function useLessonRun(pack) {
  const lessonId = pack.lesson.id;
  const [place, setPlace] = useState(() => resume(pack));
  const [enteredStep, setEnteredStep] = useState(place.step);
  const saved = useRef({ place });
  const items = useMemo(() => itemsAt(pack, place), [pack, place]);

  useEffect(() => {
    if (place.step !== RESULTS) return;
    const stepScores = stepScoresAt(place);
    finishLesson({ lessonId, stepScores, place: passes(stepScores) ? null : placeForRetest(place) });
  }, [lessonId, place]);

  function save(next, attempts = []) {
    const { step, item } = saved.current.place;
    if (step !== place.step || item !== place.item) return;
    const ofThisStep = attempts.map((attempt) => ({ ...attempt, step }));
    saved.current = {
      place: next,
      written: recordItem({ lessonId, source: 'lesson', attempts: ofThisStep, place: next }),
    };
  }

  const complete = ({ attempts, ...outcome } = {}) => save(placeAfter(pack, place, outcome), attempts);

  async function showNext() {
    await saved.current.written;
    setPlace(saved.current.place);
  }

  return {
    place,
    item: items[place.item],
    shareDone: place.item / items.length,
    betweenSteps: place.step !== enteredStep && place.step !== RESULTS,
    enterStep: () => setEnteredStep(place.step),
    keep: (draft, attempts) => save({ ...place, draft }, attempts),
    complete,
    showNext,
    moveOn(outcome) {
      complete(outcome);
      showNext();
    },
    retest() {
      saved.current = { place: placeForRetest(place) };
      showNext();
    },
  };
}
