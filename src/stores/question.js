import { create } from 'zustand';

/** One question on screen at a time: `ask` shows it and resolves with the yes or no given to `answer`. */
export function createQuestion() {
  const useQuestion = create(() => null);
  let settle;

  function answer(yes) {
    useQuestion.setState(null, true);
    settle?.(yes);
  }

  function ask(question = {}) {
    settle?.(false);
    useQuestion.setState(question, true);
    return new Promise((resolve) => (settle = resolve));
  }

  return { useQuestion, ask, answer };
}
