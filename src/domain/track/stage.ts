/** A step of a pipeline. Each stage is given the next one and passes its output on to it. */
export type Stage<Input> = {
  push: (input: Input) => void;
  /** Ends the current section: emits whatever is buffered, then flushes the next stage. */
  flush: () => void;
};

/** Returns a final stage that hands each input to `onInput`. */
export function createSink<Input>(onInput: (input: Input) => void): Stage<Input> {
  return { push: onInput, flush: () => {} };
}
