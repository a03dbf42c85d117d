import { startServer } from "@/apps/server/start";

const [port, dataDir] = process.argv.slice(2);
const server = await startServer({ port: Number(port), host: "127.0.0.1", dataDir });
process.once("SIGTERM", () => void server.close());
process.stdout.write(server.url);
