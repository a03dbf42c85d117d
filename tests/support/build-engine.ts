import { prepare } from "../../scripts/prepare.mjs";

export const setup = () => prepare(["engine"]);
