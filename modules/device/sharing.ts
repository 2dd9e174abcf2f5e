export interface TextFile {
    fileName: string;
    mimeType: string;
    content: string;
}

/** Exchanges files with other apps. */
export interface Sharing {
    /** Prints `html` to an A4 PDF and opens the share sheet. `fileName` includes the extension. */
    sharePdf(html: string, fileName: string): Promise<void>;
    shareTextFile(file: TextFile): Promise<void>;
    /** Returns the UTF-8 content of the file that the user picks, or undefined when the user cancels. */
    pickTextFile(): Promise<string | undefined>;
}
