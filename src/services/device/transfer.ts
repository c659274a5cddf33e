export interface FileSharer {
  /**
   * Opens the system share sheet. The recipient sees the last component of `path` as the name.
   * Resolves when the sheet closes, also if the user cancelled; the target may read the file later.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** A directory outside the app that the user granted access to. */
export interface ExternalDirectory {
  listNames(): Promise<string[]>;
  createDirectory(name: string): Promise<ExternalDirectory>;
  /** Copies one of the app's files into this directory, under the same file name. */
  copyFileFrom(sourcePath: string): Promise<void>;
  /** Deletes this directory with its content. */
  removeDirectory(): Promise<void>;
}

export interface DocumentPicker {
  /** Copies the chosen file under `TEMP_DIRECTORY` and returns its path, or null on cancel. */
  pickFile(): Promise<string | null>;
  /** Null on cancel. */
  pickDirectory(): Promise<ExternalDirectory | null>;
}

export interface Printer {
  /** Opens the system print dialog. Resolves on cancel too. */
  printHtml(html: string): Promise<void>;
  /** Shares the page as an A4 PDF named `<baseName>.pdf`. */
  sharePdf(html: string, baseName: string): Promise<void>;
}
