// npm runs this before it packs the project, also when it installs it from a git URL.
// pnpm runs it after every install in a checkout, where each command builds only what it needs.
import { prepare } from "./prepare.mjs";

if (!process.env.npm_config_user_agent?.startsWith("pnpm")) await prepare(["engine", "web"]);
