import { File, Paths } from "expo-file-system";
import { records } from "@/packages/platform/records";
import { appFiles, freshInstall } from "./support/device";

const save = (text: string) => records.write([{ table: "projects", key: "one", text }]);

beforeEach(freshInstall);
afterEach(() => jest.restoreAllMocks());

/** Kills the app at its nth change to the disk. A write stops halfway, and a move that overwrites after its delete. */
function dieAtStep(step: number) {
  let steps = 0;
  const { write, moveSync, create, delete: remove } = File.prototype;
  function advance() {
    if (steps++ >= step) throw new Error("killed");
  }
  jest.spyOn(File.prototype, "create").mockImplementation(function (options) {
    advance();
    create.call(this, options);
  });
  jest.spyOn(File.prototype, "delete").mockImplementation(function () {
    advance();
    remove.call(this);
  });
  jest.spyOn(File.prototype, "write").mockImplementation(function (text) {
    advance();
    write.call(this, text.slice(0, 2));
    advance();
    write.call(this, text);
  });
  jest.spyOn(File.prototype, "moveSync").mockImplementation(function (target, options) {
    if (options?.overwrite && target.exists) target.delete();
    advance();
    moveSync.call(this, target);
  });
}

test("a save that is killed at any step, twice over, leaves a whole version", async () => {
  const outcomes = new Set();
  for (let first = 0; first < 8; first++) {
    for (let second = 0; second < 10; second++) {
      freshInstall();
      await save("version 1");
      let known = "version 1";
      for (const [step, text] of [
        [first, "version 2"],
        [second, "version 3"],
      ] as const) {
        dieAtStep(step);
        const finished = await save(text).then(
          () => true,
          () => false,
        );
        jest.restoreAllMocks();
        const found = await records.read("projects", "one");
        expect(finished ? [text] : [known, text]).toContain(found);
        expect(await records.keys("projects")).toEqual(["one"]);
        known = found;
      }
      outcomes.add(known);
    }
  }
  expect([...outcomes].sort()).toEqual(["version 1", "version 2", "version 3"]);
});

test("a full disk is named, keeps the last version and leaves no partial file", async () => {
  await save("version 1");
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("Kein Speicherplatz");
  });
  await expect(save("version 2")).rejects.toMatchObject({ code: "diskFull" });
  expect(appFiles()).toEqual({ "document/records/projects/one.json": "version 1" });
});
