import axios from 'axios';
import { z } from 'zod';
import { BYTES_PER_MB } from '../constants/limits';
import { AppError } from '../lib/AppError';
import { TOOLS } from '../lib/assistant/tools';
import { assertNotCancelled } from '../lib/cancellation';

const MAX_REASON_LENGTH = 200;
const MAX_REPLY_BYTES = 4 * BYTES_PER_MB;
const ERROR_CODES_BY_STATUS = {
  401: 'providerUnauthorized',
  403: 'providerUnauthorized',
  429: 'providerRateLimited',
};

const PROVIDER_TOOLS = Object.entries(TOOLS).map(([name, { description, inputSchema }]) => {
  const { $schema, ...parameters } = z.toJSONSchema(inputSchema, { io: 'input' });
  return { type: 'function', function: { name, description, parameters } };
});

// Loose, because some providers need their own fields back in the next request.
const toolCallSchema = z.looseObject({
  id: z.string(),
  function: z.looseObject({ name: z.string(), arguments: z.string() }),
});
const messageSchema = z.looseObject({
  content: z.string().nullish(),
  tool_calls: z.array(toolCallSchema).nullish(),
});
const completionSchema = z.object({
  choices: z.array(z.object({ message: messageSchema })).min(1),
});

/** A provider's message may quote the key. */
function readReason(body, key) {
  const reason = typeof body?.error?.message === 'string' ? body.error.message : '';
  return (key ? reason.replaceAll(key, '[key]') : reason).slice(0, MAX_REASON_LENGTH);
}

/** An axios error holds the request's headers, so it never leaves this module. */
function toProviderError({ response, code }, key) {
  if (!response) return new AppError('providerUnreachable', `request failed with ${code}`);
  const { status, data } = response;
  return new AppError(
    ERROR_CODES_BY_STATUS[status] ?? 'providerFailed',
    `provider returned status ${status}`,
    { status, reason: readReason(data, key) },
  );
}

/** Resolves to the next assistant message of an OpenAI-compatible Chat Completions endpoint. */
export async function requestCompletion({ address, model, key }, messages, { signal, timeoutMs }) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  let response;
  try {
    response = await axios.post(
      `${address}/chat/completions`,
      { model, messages, tools: PROVIDER_TOOLS },
      {
        headers: key ? { Authorization: `Bearer ${key}` } : {},
        signal: AbortSignal.any([signal, timeoutSignal]),
        maxRedirects: 0,
        maxContentLength: MAX_REPLY_BYTES,
      },
    );
  } catch (error) {
    assertNotCancelled(signal);
    if (timeoutSignal.aborted)
      throw new AppError('providerTimeout', `no reply within ${timeoutMs} ms`);
    throw toProviderError(error, key);
  }
  const completion = completionSchema.safeParse(response.data);
  if (!completion.success)
    throw new AppError('providerInvalidReply', 'reply is not a chat completion');
  return completion.data.choices[0].message;
}
