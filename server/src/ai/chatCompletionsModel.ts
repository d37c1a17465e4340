import { createTextSchema, MODEL_TIMEOUT_MS } from '@moonwren/core';
import { z } from 'zod';
import { LanguageModelError, type LanguageModel } from './languageModel';

const MAX_RESPONSE_BYTES = 256 * 1024;
const REPLY_MAX_LENGTH = 12_000;

const choiceSchema = z.object({
  message: z.object({ content: createTextSchema(REPLY_MAX_LENGTH).trim().min(1) }),
  // A truncated answer may have lost its advice on when to get care.
  finish_reason: z
    .string()
    .refine((reason) => reason !== 'length' && reason !== 'content_filter')
    .nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

interface ChatCompletionsOptions {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  model?: string;
  apiKey?: string;
  /** Covers the whole request, including the response body. */
  timeoutMs?: number;
}

async function readReply(response: Response): Promise<string> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new LanguageModelError('http_status', response.status);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new LanguageModelError('oversized_reply');
    }
    chunks.push(chunk);
  }
  const { choices } = completionSchema.parse(JSON.parse(Buffer.concat(chunks).toString()));
  return choices[0].message.content;
}

function toModelError(error: unknown, signal: AbortSignal): LanguageModelError {
  if (error instanceof LanguageModelError) {
    return error;
  }
  if (error instanceof SyntaxError || error instanceof z.ZodError) {
    return new LanguageModelError('invalid_reply');
  }
  return new LanguageModelError(signal.aborted ? 'timeout' : 'network');
}

/** A client for an OpenAI-compatible chat completions endpoint. */
export function createChatCompletionsModel(options: ChatCompletionsOptions): LanguageModel {
  const { baseUrl, model, apiKey, timeoutMs = MODEL_TIMEOUT_MS } = options;
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/chat/completions');
  const headers = {
    'content-type': 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };
  return {
    async generateReply(messages) {
      const signal = AbortSignal.timeout(timeoutMs);
      const body = JSON.stringify({ model, messages, stream: false });
      try {
        // Following a redirect would send health data to an address that was not configured.
        return await readReply(
          await fetch(url, { method: 'POST', headers, body, signal, redirect: 'manual' }),
        );
      } catch (error) {
        throw toModelError(error, signal);
      }
    },
  };
}
