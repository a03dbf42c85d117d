import { namedFile } from "../files/browser-files";
import type { Transfer } from "./types";

export const transfer: Transfer = {
  async upload(file, { url, headers, signal }, onProgress) {
    const { default: axios } = await import("axios");
    const { status, data } = await axios.post<string>(url, await namedFile(file), {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { status, body: data };
  },
  async download(name, { url, headers, signal }) {
    const { default: axios } = await import("axios");
    return { name, handle: (await axios.get<Blob>(url, { headers, signal, responseType: "blob" })).data };
  },
  asPicked: async (file, name) => ({ name, handle: await namedFile(file) }),
};
