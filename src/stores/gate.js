import { createQuestion } from './question';

export const { useQuestion: useGate, ask: askGate, answer: answerGate } = createQuestion();
