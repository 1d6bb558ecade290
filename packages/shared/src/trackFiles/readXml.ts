/// <reference types="./saxen.d.ts" />
import { decodeXML } from "entities";
import { Parser } from "saxen";
import { TrackFileError } from "./TrackFileError";

export type XmlAttributes = Partial<Record<string, string>>;

/** Receives elements by local name, so a namespace prefix need not be declared. */
export interface ElementHandler {
  /** `parentName` is empty for the root element. Attribute values are not entity-decoded. */
  openElement(name: string, parentName: string, getAttributes: () => XmlAttributes): void;
  /** `text` is the decoded text after the element's last child. */
  closeElement(name: string, parentName: string, text: string): void;
}

/** Receives the fraction read, from 0 to 1. Reading waits for its promise and stops if it throws. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

const CHUNK_LENGTH = 128 * 1024;
// XML allows spaces around "=", but saxen drops such an attribute.
const SPACED_COORDINATE_ATTRIBUTE = /(lat|lon)(?: += *|= +)(?=["'])/g;

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(":") + 1);
}

/** Returns the index of the first tag after CHUNK_LENGTH characters, so that no tag is split. */
function findChunkEnd(xml: string, chunkStart: number): number {
  const tagIndex = xml.indexOf("<", chunkStart + CHUNK_LENGTH);
  return tagIndex === -1 ? xml.length : tagIndex;
}

/** Returns the one-based line on which the last tag before `chunkStart` ends. */
function findChunkLineNumber(xml: string, chunkStart: number): number {
  return xml.slice(0, xml.lastIndexOf(">", chunkStart) + 1).split(/\r\n?|\n/).length;
}

/** Streams the elements of `xml` to `handler` in chunks, without building a document tree. */
export async function readXml(
  xml: string,
  handler: ElementHandler,
  onProgress?: ProgressListener,
): Promise<void> {
  const parser = new Parser();
  const ancestorNames: string[] = [];
  const cursor = { elementName: "", text: "", chunkStart: 0, isRootClosed: false };

  parser.on("openTag", (qualifiedName, getAttributes) => {
    const parentName = cursor.elementName;
    ancestorNames.push(parentName);
    cursor.elementName = getLocalName(qualifiedName);
    cursor.text = "";
    handler.openElement(cursor.elementName, parentName, getAttributes);
  });
  parser.on("closeTag", () => {
    const parentName = ancestorNames.pop() ?? "";
    handler.closeElement(cursor.elementName, parentName, cursor.text);
    cursor.elementName = parentName;
    cursor.text = "";
    cursor.isRootClosed = parentName === "";
  });
  parser.on("text", (encodedText) => {
    // saxen's own decoder corrupts character references above U+FFFF, such as emoji.
    cursor.text += encodedText.includes("&") ? decodeXML(encodedText) : encodedText;
  });
  parser.on("cdata", (text) => {
    cursor.text += text;
  });
  parser.on("error", (error, getContext) => {
    const lineNumber = findChunkLineNumber(xml, cursor.chunkStart) + getContext().line;
    throw new TrackFileError(
      "malformed",
      `XML is malformed at line ${lineNumber}: ${error.message}`,
      lineNumber,
    );
  });

  while (cursor.chunkStart < xml.length) {
    const chunkEnd = findChunkEnd(xml, cursor.chunkStart);
    parser.write(
      xml.slice(cursor.chunkStart, chunkEnd).replace(SPACED_COORDINATE_ATTRIBUTE, "$1="),
    );
    cursor.chunkStart = chunkEnd;
    await onProgress?.(chunkEnd / xml.length);
  }
  if (!cursor.isRootClosed) {
    throw new TrackFileError(
      "truncated",
      "File is truncated: the XML ends before its root element is closed",
    );
  }
}
