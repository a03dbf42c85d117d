import { newFile, type StoredFile } from "@/packages/engine/files";
import type { ByteWriter } from "@/packages/engine/host";
import { EditorError, toEditorError } from "@/packages/timeline/errors";

/** The parts of OPFS that only workers have, which the DOM's types leave out. */
interface WorkerFileHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<SyncAccess>;
}

interface SyncAccess {
  write(bytes: Uint8Array, options: { at: number }): number;
  flush(): void;
  close(): void;
}

/** Each scratch file in use is named by a Web Lock, which ends with its tab. That tells it from a leftover. */
const scratchClaims = new Map<StoredFile, () => void>();

function claim(file: StoredFile): Promise<void> {
  if (scratchClaims.has(file)) return Promise.resolve();
  return new Promise((claimed) => {
    const released = new Promise<void>((release) => scratchClaims.set(file, release));
    void navigator.locks.request(file, { mode: "shared" }, () => {
      claimed();
      return released;
    });
  });
}

function release(file: StoredFile): void {
  scratchClaims.get(file)?.();
  scratchClaims.delete(file);
}

async function locate(file: StoredFile): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const [folder, name] = file.split("/");
  const root = await navigator.storage.getDirectory();
  return [await root.getDirectoryHandle(folder, { create: true }), name];
}

function ignoreNotFound(error: unknown): undefined {
  if ((error as Error).name !== "NotFoundError") throw error;
  return undefined;
}

/** Takes no lock, so any number of readers and tabs can share the file. */
export async function findFile(file: StoredFile): Promise<File | undefined> {
  const [folder, name] = await locate(file);
  return folder
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFound);
}

export async function removeFile(file: StoredFile): Promise<void> {
  const [folder, name] = await locate(file);
  await folder.removeEntry(name).catch(ignoreNotFound);
  release(file);
}

function rethrow(error: unknown): never {
  throw toEditorError(error);
}

async function openDraft(draft: StoredFile): Promise<{ handle: WorkerFileHandle; access: SyncAccess }> {
  await claim(draft);
  try {
    const [scratch, name] = await locate(draft);
    const handle = (await scratch.getFileHandle(name, { create: true })) as WorkerFileHandle;
    return { handle, access: await handle.createSyncAccessHandle() };
  } catch (error) {
    await removeFile(draft).catch(() => release(draft));
    return rethrow(error);
  }
}

export async function createFile(file: StoredFile): Promise<ByteWriter> {
  const draft = newFile("scratch", "part");
  const { handle, access } = await openDraft(draft);

  async function write(bytes: Uint8Array, positionByte: number): Promise<void> {
    // A full disk shows as an exception or as a short write, depending on the browser.
    if (access.write(bytes, { at: positionByte }) !== bytes.length) throw new EditorError("diskFull");
  }

  async function commit(): Promise<void> {
    // Only media cannot be made again, so only it is worth waiting for the disk.
    if (file.startsWith("media/")) access.flush();
    access.close();
    if (file.startsWith("scratch/")) await claim(file);
    await handle.move(...(await locate(file)));
    release(draft);
  }

  return {
    write: (bytes, positionByte) => write(bytes, positionByte).catch(rethrow),
    commit: () => commit().catch(rethrow),
    async discard() {
      access.close();
      await removeFile(draft);
    },
  };
}

/** Removes what a closed or killed tab left unfinished. */
export async function clearScratch(): Promise<void> {
  const [scratch] = await locate("scratch/");
  const files: StoredFile[] = [];
  for await (const name of scratch.keys()) files.push(`scratch/${name}`);
  const { held = [] } = await navigator.locks.query();
  const leftovers = files.filter((file) => !held.some((lock) => lock.name === file));
  await Promise.allSettled(leftovers.map(removeFile));
}
