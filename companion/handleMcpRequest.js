/* eslint import/no-unresolved: ["error", { ignore: ["^@modelcontextprotocol/"] }] -- the resolver does not read "exports" */
import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { serializeToolResult } from '../lib/assistant/toolResults';
import { TOOL_INSTRUCTIONS, TOOLS } from '../lib/assistant/tools';

const SERVER_INFO = { name: 'tallyrod', version: '1.0.0' };

function toMcpResult(result) {
  const content = [{ type: 'text', text: serializeToolResult(result) }];
  if (result.pngBase64)
    content.push({ type: 'image', mimeType: 'image/png', data: result.pngBase64 });
  return { content, isError: Boolean(result.error) };
}

/** Serves one request in the SDK's stateless mode, so a client outlives a restart of the companion. */
export async function handleMcpRequest({ request, response, body, signal }, callTool) {
  const server = new McpServer(SERVER_INFO, { instructions: TOOL_INSTRUCTIONS });
  for (const [name, { kind, label, description, inputSchema }] of Object.entries(TOOLS)) {
    const annotations = { readOnlyHint: kind === 'read', openWorldHint: false };
    server.registerTool(
      name,
      { title: label, description, inputSchema, annotations },
      async (input) => toMcpResult(await callTool(name, input, signal)),
    );
  }
  const transport = new StreamableHTTPServerTransport({
    sessionIdGenerator: undefined,
    enableJsonResponse: true,
  });
  response.on('close', () => server.close());
  await server.connect(transport);
  await transport.handleRequest(request, response, body);
}
