export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  /** Resolves with non-empty text, or rejects with a `LanguageModelError`. */
  generateReply(messages: readonly ModelMessage[]): Promise<string>;
}

type FailureReason = 'timeout' | 'network' | 'http_status' | 'oversized_reply' | 'invalid_reply';

/** Holds no part of the prompt or the reply, so it can be logged. */
export class LanguageModelError extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly httpStatus?: number,
  ) {
    super(`The language model request failed: ${reason}`);
  }
}
