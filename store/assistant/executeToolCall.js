import { AppError } from '../../lib/AppError';
import { toErrorResult } from '../../lib/assistant/toolResults';
import { parseToolInput, TOOLS } from '../../lib/assistant/tools';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { importPlanFile } from '../sheets/importPlanFile';
import { assertLiveControl, getOpenProject, submitChange } from './changeActions';
import { readQuoteData } from './edits/quoteDraft';
import { getCurrentSheet } from './edits/targets';
import { READ_TOOLS } from './readTools';

const STATUS_NOTES = {
  pending: 'The project is unchanged until the user accepts this in AI Changes.',
  applied: 'The edit is applied. The user can undo it in AI Changes.',
  rejected: 'The user rejected this edit.',
  undone: 'The user undid this edit.',
};

async function submitImport(services, { callId, fileSize }, { fileName }, { client, signal }) {
  const projectId = getOpenProject(services).info.id;
  const download = await client.downloadPlan(callId, signal);

  async function submitStoredFile({ fileUri, kind, pages }) {
    if (getOpenProject(services).info.id !== projectId)
      throw new AppError('projectSwitched', `project ${projectId} is no longer open`);
    const patch = { toolName: 'import_plan', input: { fileName, fileSize, kind, pages } };
    const submission = submitChange(services, { callId, patch, fileUri });
    if (submission.isRepeat) await services.sheetDocuments.deleteFile(fileUri);
    return submission;
  }

  try {
    return await importPlanFile(
      services,
      { uri: download.uri, name: fileName, size: fileSize },
      { signal, onStored: submitStoredFile },
    );
  } finally {
    download.release();
  }
}

function addVendorName(services, input) {
  const vendor = readQuoteData(services).vendors.get(input.vendorId);
  if (!vendor) throw new AppError('recordNotFound', `vendors has no record ${input.vendorId}`);
  return { ...input, vendorName: vendor.name };
}

function submitEdit(services, call, input, context) {
  const { callId, toolName } = call;
  if (toolName === 'import_plan') return submitImport(services, call, input, context);
  const patch = {
    toolName,
    input: toolName === 'draft_quote_email' ? addVendorName(services, input) : input,
  };
  return submitChange(services, { callId, patch });
}

async function runTool(services, call, context) {
  // The companion validates too, but the app does not rely on it.
  const input = parseToolInput(call.toolName, call.input);
  const { kind } = TOOLS[call.toolName];
  if (kind === 'read') return READ_TOOLS[call.toolName](services, input, context);

  assertLiveControl(services);
  if (kind === 'navigate') {
    const sheet = getCurrentSheet(getOpenProject(services), input.sheetId);
    context.onNavigate({ sheetId: sheet.id, focusBox: input.box });
    return { data: { status: 'shown', sheetName: sheet.name } };
  }

  const { change, isRepeat } = await submitEdit(services, call, input, context);
  if (!isRepeat) context.onChange(change);
  const isSaved = await getStore(services, createProjectStore).actions.flush();
  const { id: changeId, status, summary, createdIds } = change;
  return {
    data: { changeId, status, note: STATUS_NOTES[status], isRepeat, isSaved, createdIds, summary },
  };
}

/**
 * Resolves to the tool result of call, { callId, toolName, input, fileSize? }, and never rejects.
 * context is { client, signal, onNavigate(params), onChange(change) }.
 */
export function executeToolCall(services, call, context) {
  return runTool(services, call, context).catch(toErrorResult);
}
