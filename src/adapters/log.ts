export interface LogAdapter {
  writeLine(line: string): void;
}
