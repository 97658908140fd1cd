import { toErrorResult } from '../lib/assistant/toolResults';
import { parseToolInput } from '../lib/assistant/tools';
import { listPlanFiles, resolvePlanFile } from './planFiles';

/** Returns callTool(toolName, input, signal), which resolves to a tool result and never rejects. */
export function createToolCaller(callQueue, importDirectory) {
  async function runTool(toolName, rawInput, signal) {
    const input = parseToolInput(toolName, rawInput);
    if (toolName === 'list_plan_files')
      return { data: { fileNames: await listPlanFiles(importDirectory) } };
    const planFile =
      toolName === 'import_plan' ? await resolvePlanFile(importDirectory, input.fileName) : null;
    return callQueue.enqueueCall({ toolName, input, planFile }, signal);
  }

  return (toolName, input, signal) => runTool(toolName, input, signal).catch(toErrorResult);
}
