import type { Bytes, PhoneStore } from './phoneState';

export type Disk = ReturnType<typeof createDisk>;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function isWithinDirectory(path: string, directory: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}

/** Synchronous operations on the files in `store`. */
export function createDisk({ getState, setState }: PhoneStore) {
  const getContainerDirectory = () => `/containers/${getState().containerIndex}`;
  const getDocumentDirectory = () => `${getContainerDirectory()}/documents`;
  const getCacheDirectory = () => `${getContainerDirectory()}/cache`;

  function hasFile(path: string): boolean {
    return getState().files.has(path);
  }

  function hasDirectory(path: string): boolean {
    const isRoot = path === getDocumentDirectory() || path === getCacheDirectory();
    return isRoot || getState().directories.has(path);
  }

  function getUsedBytes(): number {
    return [...getState().files.values()].reduce((total, bytes) => total + bytes.length, 0);
  }

  function getFreeBytes(): number {
    return getState().capacityBytes - getUsedBytes();
  }

  function createDirectory(path: string): void {
    if (hasDirectory(path)) return;
    if (!isWithinDirectory(path, getContainerDirectory())) {
      throw new Error(`EACCES: path "${path}" is outside the document and cache directories`);
    }
    createDirectory(getParentPath(path));
    setState({ directories: new Set(getState().directories).add(path) });
  }

  function readFile(path: string): Bytes {
    const bytes = getState().files.get(path);
    if (!bytes) throw new Error(`ENOENT: file "${path}" does not exist`);
    return bytes;
  }

  function assertParentExists(path: string): void {
    if (!hasDirectory(getParentPath(path))) {
      throw new Error(`ENOENT: the directory of "${path}" does not exist`);
    }
  }

  function writeFile(path: string, bytes: Bytes): void {
    assertParentExists(path);
    const { files } = getState();
    if (bytes.length - (files.get(path)?.length ?? 0) > getFreeBytes()) {
      throw new Error(`ENOSPC: no space left on device for ${bytes.length} bytes at "${path}"`);
    }
    setState({ files: new Map(files).set(path, bytes) });
  }

  /** Renames every file and directory to the result of `mapPath`, and deletes it on `null`. */
  function mapPaths(mapPath: (path: string) => string | null): void {
    const files = new Map<string, Bytes>();
    for (const [path, bytes] of getState().files) {
      const mappedPath = mapPath(path);
      if (mappedPath !== null) files.set(mappedPath, bytes);
    }
    const directories = new Set([...getState().directories].flatMap(path => mapPath(path) ?? []));
    setState({ files, directories });
  }

  function deletePath(deletedPath: string): void {
    mapPaths(path => (isWithinDirectory(path, deletedPath) ? null : path));
  }

  return {
    getDocumentDirectory,
    getCacheDirectory,
    getFreeBytes,
    hasFile,
    createDirectory,
    readFile,
    writeFile,
    deletePath,
    listFilePaths: () => [...getState().files.keys()],
    listDirectory: (directory: string) =>
      [...getState().directories, ...getState().files.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(getFileName),
    renameFile: (sourcePath: string, destinationPath: string) => {
      readFile(sourcePath);
      assertParentExists(destinationPath);
      mapPaths(path => (path === sourcePath ? destinationPath : path));
    },
    setFreeBytes: (freeBytes: number) => setState({ capacityBytes: getUsedBytes() + freeBytes }),
    clearCacheDirectory: () => deletePath(getCacheDirectory()),
    moveContainer: () => {
      const previousDirectory = getContainerDirectory();
      setState({ containerIndex: getState().containerIndex + 1 });
      mapPaths(path => path.replace(previousDirectory, getContainerDirectory()));
    },
  };
}
