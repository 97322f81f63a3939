import { servePreview } from '@/scripts/serve-preview';

export default async function startPreviewServer() {
  const { url, stopServer } = await servePreview();
  process.env.PREVIEW_URL = url;
  return stopServer;
}
