import { File, Paths } from "expo-file-system";
import { removeIfThere } from "../files/phone-files";
import { WIPE_MARK } from "../write-guard";
import type { Tabs } from "./types";

const wipeMark = (): File => new File(Paths.document, WIPE_MARK);

export const tabs: Tabs = {
  claim: async () => () => {},
  whenFree: async () => {},
  isAlone: async () => true,
  announce: () => {},
  onMessage: () => {},
  join: async () => {},
  whileOthersPause: (erase) => erase(),
  isWipeMarked: () => wipeMark().exists,
  markWipe: (marked) => (marked ? wipeMark().create({ overwrite: true }) : removeIfThere(wipeMark())),
  guardClosing: () => {},
};
