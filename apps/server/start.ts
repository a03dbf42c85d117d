import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express from "express";

export async function startServer(options: {
  port: number;
  host: string;
  dataDir: string;
  webRoot?: string;
}): Promise<{ url: string; close(): Promise<void> }> {
  const app = express();
  const { webRoot } = options;
  if (webRoot)
    app
      .use(express.static(webRoot))
      .get("/{*path}", (_request, response) => response.sendFile("index.html", { root: webRoot }));
  const server = app.listen(options.port, options.host);
  await once(server, "listening");
  return {
    url: `http://${options.host}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
