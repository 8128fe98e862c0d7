import { createStore } from "zustand/vanilla";

export const questionStore = createStore(() => ({ waiting: [] }));

/** Asks `{ title, message, confirmLabel, cancelLabel?, destructive? }` and resolves to whether the user agreed. */
export const confirm = question =>
  new Promise(resolve =>
    questionStore.setState(({ waiting }) => ({ waiting: [...waiting, { ...question, resolve }] }))
  );

/** Answers the question on show. */
export const answerQuestion = agreed => {
  const [question, ...waiting] = questionStore.getState().waiting;
  questionStore.setState({ waiting });
  question?.resolve(agreed);
};
