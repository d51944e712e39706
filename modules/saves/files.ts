/** One flat folder of text files, with no more guarantees than a phone gives. Any call can fail. */
export interface Files {
  exists(name: string): Promise<boolean>
  /** Rejects if the file is missing. */
  read(name: string): Promise<string>
  /** Creates or replaces the file. A quit or a failure can leave it half written. */
  write(name: string, text: string): Promise<void>
  /** Rejects if `from` is missing or `to` exists. */
  move(from: string, to: string): Promise<void>
  /** Rejects if the file is missing. */
  delete(name: string): Promise<void>
}
