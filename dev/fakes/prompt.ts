import { createStore, type StoreApi } from 'zustand/vanilla';

/** A dialog of the OS. Tests script its answers, and the preview draws it. */
export interface Prompt<Request, Answer> {
  /** Every request so far, oldest first. */
  requests: Request[];
  /** The request that is waiting for `submitAnswers`. */
  store: StoreApi<{ openRequest: Request | null }>;
  /** Answers the open request, and queues the remaining answers for later requests. */
  submitAnswers: (...answers: Answer[]) => void;
  /** Sets what answers when the queue is empty. With `null`, the prompt stays open. */
  setResponder: (responder: Responder<Request, Answer> | null) => void;
  requestAnswer: (request: Request) => Promise<Answer>;
  /** Closes the prompt without an answer. */
  dismissRequests: () => void;
}

type Responder<Request, Answer> = (request: Request) => Answer | Promise<Answer>;

export function createPrompt<Request, Answer>(): Prompt<Request, Answer> {
  const requests: Request[] = [];
  const store = createStore<{ openRequest: Request | null }>(() => ({ openRequest: null }));
  const queue: { answer: Answer }[] = [];
  let responder: Responder<Request, Answer> | null = null;
  let waiters: { request: Request; resolve: (answer: Answer) => void }[] = [];

  function setWaiters(nextWaiters: typeof waiters): void {
    waiters = nextWaiters;
    store.setState({ openRequest: waiters[0]?.request ?? null });
  }

  return {
    requests,
    store,
    submitAnswers: (...answers) => {
      for (const answer of answers) {
        const [waiter, ...laterWaiters] = waiters;
        if (waiter) waiter.resolve(answer);
        else queue.push({ answer });
        setWaiters(laterWaiters);
      }
    },
    setResponder: nextResponder => {
      responder = nextResponder;
    },
    requestAnswer: async request => {
      requests.push(request);
      const queued = queue.shift();
      if (queued) return queued.answer;
      if (responder) return responder(request);
      return new Promise(resolve => setWaiters([...waiters, { request, resolve }]));
    },
    dismissRequests: () => setWaiters([]),
  };
}
