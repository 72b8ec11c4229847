export interface Notice {
  title: string;
  body?: string;
}

/** Push messages. There is no vendor; one can be put behind this and handed to `createApp`. */
export interface Notifier {
  register(): Promise<void>;
  /** Returns a function that stops listening. */
  onMessage(callback: (notice: Notice) => void): () => void;
}
