import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

/**
 * Copies a bundled asset beside the plans, so that one read-access directory covers both on iOS.
 * It replaces the contents of directoryName, and resolves to the copy's URI.
 */
export async function installAsset(assetModule, directoryName) {
  const asset = Asset.fromModule(assetModule);
  const directory = new Directory(Paths.document, directoryName);
  const file = new File(directory, `${asset.hash}.${asset.type}`);
  if (!file.exists) {
    await asset.downloadAsync();
    if (directory.exists) directory.delete();
    directory.create();
    const partialFile = new File(directory, 'partial');
    await new File(asset.localUri).copy(partialFile);
    await partialFile.move(file);
  }
  return file.uri;
}
