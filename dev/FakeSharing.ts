import type { LocalFile } from '@/services/files';
import type { Sharing } from '@/services/sharing';

/** Records what was shared. */
export class FakeSharing implements Sharing {
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: LocalFile) {
    this.sharedFiles.push(file);
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }
}
