import { createQuestion } from './question';

export const { useQuestion: useMessage, ask: showMessage, answer: answerMessage } = createQuestion();
