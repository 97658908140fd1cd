import { AppError } from '../lib/AppError';
import { serializeToolResult, toErrorResult } from '../lib/assistant/toolResults';
import { TOOL_INSTRUCTIONS } from '../lib/assistant/tools';
import { assertNotCancelled } from '../lib/cancellation';
import { requestCompletion } from './requestCompletion';

export const MAX_STEP_COUNT = 30;
const SYSTEM_PROMPT = `You assist a construction estimator. ${TOOL_INSTRUCTIONS} Answer briefly, in plain text without Markdown.`;
const CONNECTION_ERROR_CODES = ['appDisconnected', 'toolTimeout'];

/** Malformed arguments become an error result, which lets the model correct its call. */
async function runToolCall({ name, arguments: argumentsText }, callTool, signal) {
  let input;
  try {
    input = JSON.parse(argumentsText || '{}');
  } catch {
    return toErrorResult(new AppError('invalidToolInput', `arguments of ${name} are not JSON`));
  }
  return callTool(name, input, signal);
}

/** A tool message cannot hold an image, so it follows in a user message. */
function toImageMessage(pngBase64) {
  return {
    role: 'user',
    content: [
      { type: 'text', text: 'The image that view_region returned:' },
      { type: 'image_url', image_url: { url: `data:image/png;base64,${pngBase64}` } },
    ],
  };
}

/**
 * Alternates between the provider and the tools, and resolves to the final answer. onSteps gets
 * the tool calls so far, each { toolName, status: 'running' | 'done' | 'pending' | 'failed', errorMessage? }.
 */
export async function runToolLoop(request, { callTool, signal, timeoutMs, onSteps }) {
  const messages = [{ role: 'system', content: SYSTEM_PROMPT }, ...request.messages];
  const steps = [];

  async function runStep(toolCall) {
    if (steps.length === MAX_STEP_COUNT)
      throw new AppError('stepLimitReached', `step count reached ${MAX_STEP_COUNT}`, {
        stepCount: MAX_STEP_COUNT,
      });
    const toolName = toolCall.function.name;
    onSteps([...steps, { toolName, status: 'running' }]);
    const result = await runToolCall(toolCall.function, callTool, signal);
    assertNotCancelled(signal);
    const { data, error } = result;
    const status = data?.status === 'pending' ? 'pending' : 'done';
    steps.push(
      error ? { toolName, status: 'failed', errorMessage: error.message } : { toolName, status },
    );
    onSteps([...steps]);
    if (CONNECTION_ERROR_CODES.includes(error?.code)) throw new AppError(error.code, error.detail);
    return result;
  }

  for (;;) {
    const message = await requestCompletion(request.provider, messages, { signal, timeoutMs });
    if (!message.tool_calls?.length) return message.content?.trim() || 'The model gave no answer.';
    messages.push({ ...message, role: 'assistant' });
    const imageMessages = [];
    for (const toolCall of message.tool_calls) {
      const result = await runStep(toolCall);
      messages.push({
        role: 'tool',
        tool_call_id: toolCall.id,
        content: serializeToolResult(result),
      });
      if (result.pngBase64) imageMessages.push(toImageMessage(result.pngBase64));
    }
    messages.push(...imageMessages);
  }
}
