import { html } from "hono/html";
import type { Html } from "./graphics";

interface LayoutParts {
  title: string;
  head?: Html;
  figure: Html;
  content: Html;
}

export function renderLayout({ title, head, figure, content }: LayoutParts): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="robots" content="noindex" />
        <title>${title} · Slipface</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/page.css" />
        ${head}
      </head>
      <body>
        <header class="brand"><img src="/assets/icon.svg" alt="" />Slipface</header>
        ${figure}
        <main>
          <div class="content">${content}</div>
          <footer>
            Slipface is an offline map of the Imperial Sand Dunes. It is a reference tool, not a
            navigation or emergency system. Follow posted signs.
          </footer>
        </main>
      </body>
    </html>`;
}
