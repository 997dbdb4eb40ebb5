// Follows react-native-zip-archive's RNZipArchive.mm and RNZipArchiveModule.java, which take paths and not URIs.
import { unzipSync, zipSync } from 'fflate';
import { NativeModules } from 'react-native';
import { filesIn, putFile, readFile, writeFile } from './fileSystem';
import { deviceState, emitToReactNative, nativeError } from './nativeModule';

/** With a `failure`, zipping leaves a partial file and rejects with that message. */
export const zipper = deviceState(() => ({ failure: null }));

const plain = (path) => path.replace(/\/$/, '');
const finish = (filePath) => emitToReactNative('zipArchiveProgressEvent', { progress: 1, filePath });

function entriesOf(path) {
  try {
    return Object.entries(unzipSync(readFile(path)));
  } catch (error) {
    throw nativeError('ERR_CORRUPT_ARCHIVE', error.message);
  }
}

NativeModules.RNZipArchive = {
  addListener() {},
  removeListeners() {},
  async zipFolder(source, target) {
    if (zipper.failure) {
      writeFile(target, new Uint8Array(1));
      throw nativeError('ERR_ZIP', zipper.failure);
    }
    const files = filesIn(plain(source)).map((name) => [name, readFile(`${plain(source)}/${name}`)]);
    writeFile(target, zipSync(Object.fromEntries(files)));
    finish(target);
    return target;
  },
  listContents: async (source) =>
    entriesOf(source).map(([path, { length }]) => ({
      path,
      size: length,
      isDirectory: path.endsWith('/'),
      isEncrypted: false,
    })),
  async unzip(source, target, _charset, only) {
    for (const [path, bytes] of entriesOf(source)) {
      if (!path.endsWith('/') && (!only || only.includes(path))) putFile(`${plain(target)}/${path}`, bytes);
    }
    finish(source);
    return target;
  },
};
