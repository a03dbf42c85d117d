import { File, Paths } from "expo-file-system";
import { phoneFile } from "../files/phone-files";
import { newId } from "../ids";
import type { Transfer } from "./types";

export const transfer: Transfer = {
  upload: (file, { url, headers, signal }, onProgress) =>
    phoneFile(file).upload(url, {
      httpMethod: "POST",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  async download(name, { url, headers, signal }) {
    const { uri } = await File.downloadFileAsync(url, new File(Paths.cache, newId()), { headers, signal });
    return { name, handle: uri };
  },
  asPicked: async (file, name) => ({ name, handle: phoneFile(file).uri }),
};
