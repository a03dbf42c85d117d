import { describeFailure } from "./describe-failure";

type Command = (args: string[], signal: AbortSignal) => Promise<void>;

/** Loaded on demand, so that `render` does not pay for the server. */
const COMMANDS: Record<string, () => Promise<Command>> = {
  start: async () => (await import("./start")).start,
  "setup:ai": async () => (await import("./setup-ai")).setUpAi,
  render: async () => (await import("./render/command")).render,
};

async function main([name = "", ...args]: string[]): Promise<void> {
  const interruption = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => interruption.abort());
  if (!Object.hasOwn(COMMANDS, name)) return (await import("./operate")).operate(name, args);
  await (
    await COMMANDS[name]()
  )(args, interruption.signal);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
