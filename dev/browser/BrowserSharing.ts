import type { LocalFile } from '@/services/files';

import { FakeSharing } from '../FakeSharing';

/** Downloads a shared file, and shows a shared text. */
export class BrowserSharing extends FakeSharing {
  override async shareFile(file: LocalFile) {
    await super.shareFile(file);
    Object.assign(document.createElement('a'), { href: file.uri, download: '' }).click();
  }

  override async shareText(text: string) {
    await super.shareText(text);
    alert(`On a phone, this shares:\n\n${text}`);
  }
}
