import { OPERATOR_COMMANDS } from "@/apps/server/commands";
import { dataFolder } from "./start";

const USAGE = [
  ["start", "Serves the app and its backend on 127.0.0.1:$PORT."],
  ["render PROJECT.json OUT.mp4", "Exports a project. --help lists its options."],
  ["setup:ai", "Installs the backend's optional AI engines."],
  ...Object.entries(OPERATOR_COMMANDS).map(([name, { usage, about }]) => [`${name} ${usage}`.trim(), about]),
]
  .map(([command, about]) => `browser-video-editor ${command}\n    ${about}`)
  .join("\n");

/** Runs one of the server's commands for its operator, or says what the commands are. */
export async function operate(name: string, args: string[]): Promise<void> {
  if (Object.hasOwn(OPERATOR_COMMANDS, name)) {
    return console.log(await OPERATOR_COMMANDS[name].run(args, { dataDir: dataFolder() }));
  }
  console.log(USAGE);
  if (!["", "help", "--help", "-h"].includes(name)) throw new Error(`There is no command "${name}".`);
}
