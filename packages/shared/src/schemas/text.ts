/** Keeps the first `maxLength` code points, the unit in which the schemas limit a string. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}
