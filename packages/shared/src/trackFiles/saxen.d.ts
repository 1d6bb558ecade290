// saxen ships no types. These cover the part of its documented API that readXml uses.
declare module "saxen" {
  interface ParserEvents {
    openTag: (name: string, getAttributes: () => Partial<Record<string, string>>) => void;
    closeTag: () => void;
    text: (encodedText: string) => void;
    cdata: (text: string) => void;
    /** `line` is zero-based and counts from the end of the last tag of the previous chunk. */
    error: (error: Error, getContext: () => { line: number }) => void;
  }

  export class Parser {
    on<EventName extends keyof ParserEvents>(
      name: EventName,
      listener: ParserEvents[EventName],
    ): this;
    write(chunk: string): this;
  }
}
