import { randomUUID } from 'node:crypto';
import { access, constants, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

export type MediaFileName = 'thumbnail.webp' | 'video';

/** Keeps each item's thumbnail and video in a directory of its own under `rootDirectory`. */
export class MediaStore {
  constructor(private readonly rootDirectory: string) {}

  getPath(itemId: string, fileName: MediaFileName): string {
    return join(this.getItemDirectory(itemId), fileName);
  }

  async hasFile(itemId: string, fileName: MediaFileName): Promise<boolean> {
    return access(this.getPath(itemId, fileName)).then(
      () => true,
      () => false,
    );
  }

  /** Replaces the stored file atomically, so that a reader never sees a partial copy. */
  async storeFile(itemId: string, fileName: MediaFileName, sourcePath: string): Promise<void> {
    const directory = this.getItemDirectory(itemId);
    const partialPath = join(directory, `${randomUUID()}.partial`);
    await mkdir(directory, { recursive: true });
    try {
      await copyFile(sourcePath, partialPath);
      await rename(partialPath, this.getPath(itemId, fileName));
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async deleteItemMedia(itemId: string): Promise<void> {
    await rm(this.getItemDirectory(itemId), { recursive: true, force: true });
  }

  async assertWritable(): Promise<void> {
    await mkdir(this.rootDirectory, { recursive: true });
    await access(this.rootDirectory, constants.W_OK);
  }

  private getItemDirectory(itemId: string): string {
    return resolve(this.rootDirectory, itemId.slice(0, 2), itemId);
  }
}
