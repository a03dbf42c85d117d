import { Asset } from "expo-media-library";
import { fileNameFor, writeText } from "@/packages/platform/files";
import { saveToGallery } from "@/packages/platform/gallery";
import { appFiles, device, freshInstall } from "./support/device";

beforeEach(freshInstall);

test.each(["Mum's 60th, at last!", "Trip [final] ~ R&B + more", "夏 🌊 (2)"])(
  "%s reaches the gallery at an address that Android can read",
  async (title) => {
    const create = jest.spyOn(Asset, "create");
    await writeText("exports/one.mp4", "video");
    await saveToGallery("exports/one.mp4", fileNameFor(title, "mp4"));
    // The only names from which Android's MimeTypeMap takes an ending.
    expect(create.mock.lastCall[0]).toMatch(/\/outgoing\/[\w.()%-]+\.mp4$/);
    expect([...device.gallery]).toEqual([[`${title}.mp4`, "video"]]);
    expect(appFiles()).toEqual({ "document/exports/one.mp4": "video" });
  },
);
