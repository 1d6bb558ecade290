import { getElement } from "./elements";

const CONFIRMATION_DURATION_MS = 2000;

async function copyCoordinates(): Promise<void> {
  const coordinates = getElement("coordinates");
  const label = getElement("copy-label");
  try {
    await navigator.clipboard.writeText(coordinates.innerText);
    label.textContent = "Copied";
  } catch {
    // In-app browsers can deny clipboard access; a selection leaves one step to the viewer.
    getSelection()?.selectAllChildren(coordinates);
    label.textContent = "Selected";
  }
  setTimeout(() => (label.textContent = "Copy"), CONFIRMATION_DURATION_MS);
}

export function enableCopyButton(): void {
  const button = getElement("copy");
  button.hidden = false;
  button.addEventListener("click", () => void copyCoordinates());
}
