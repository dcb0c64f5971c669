import { File, Paths } from './fileSystem';

/** Every bundled asset has these bytes. */
export const ASSET_CONTENT = 'bundled asset';

export class Asset {
  downloaded = false;
  localUri = null;

  static fromModule() {
    return new Asset();
  }

  async downloadAsync() {
    const file = new File(Paths.cache, 'ExponentAsset');
    file.write(ASSET_CONTENT);
    this.downloaded = true;
    this.localUri = file.uri;
    return this;
  }
}
