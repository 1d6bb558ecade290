import { mdiAlert, mdiHelp } from "@mdi/js";
import { describeQueryError, type QueryError } from "@slipface/shared/shareLinks";
import { html } from "hono/html";
import { renderDuneScene, renderIcon, type Html } from "./graphics";
import { renderLayout } from "./layout";

function renderErrorPage(title: string, cause: string): Html {
  return renderLayout({
    title,
    figure: html`<figure class="unknown">${renderDuneScene(mdiHelp)}</figure>`,
    content: html`
      <h1>${title}</h1>
      <p class="warning">${renderIcon(mdiAlert)}${cause}</p>
      <p>
        The link may have been cut off on its way. Ask the sender to share the spot again, or use
        the coordinates in their message.
      </p>
    `,
  });
}

export function renderInvalidLinkPage(error: QueryError): Html {
  return renderErrorPage("This link doesn’t work", describeQueryError(error));
}

export function renderNotFoundPage(): Html {
  return renderErrorPage("Page not found", "There is no page at this address.");
}
