import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createTestStack } from '../../dev/services/testStack';

/** Starts the one server, inbox and preview that all workers share, and returns the teardown. */
export default async function startServices({
  metadata: { previewMode },
  projects: [{ outputDir }],
}) {
  await mkdir(outputDir, { recursive: true });
  const stack = await createTestStack();
  try {
    const server = await stack.startServer({
      logPath: path.join(outputDir, 'server.log'),
    });
    const preview = await stack.startPreview({
      apiUrl: server.url,
      mode: previewMode,
    });
    process.env.E2E_API_URL = server.url;
    process.env.E2E_INBOX_URL = stack.inboxUrl;
    process.env.E2E_PREVIEW_URL = preview.url;
  } catch (error) {
    // A teardown error must not replace the cause.
    await Promise.allSettled([stack.stop()]);
    throw error;
  }
  return stack.stop;
}
