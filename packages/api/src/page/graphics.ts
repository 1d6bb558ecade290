import { html } from "hono/html";

/** Markup in which every interpolated string is escaped. */
export type Html = ReturnType<typeof html>;

/** Renders a decorative icon from the path data of a Material Design icon. */
export function renderIcon(pathData: string): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${pathData}" />
  </svg>`;
}

/** Renders the illustration that stands in for the map: a pin that holds an icon, on a dune. */
export function renderDuneScene(pinIconPathData: string): Html {
  return html`
    <svg
      class="scene"
      viewBox="0 0 800 800"
      preserveAspectRatio="xMidYMid slice"
      role="img"
      aria-label="A map pin on a sand dune"
    >
      <circle class="sun" cx="612" cy="262" r="38" />
      <path
        class="far"
        d="M0 420C70 400 120 352 190 338C250 372 330 412 430 408C540 404 610 372 680 330C720 362 760 380 800 390V800H0Z"
      />
      <path
        class="far-shade"
        d="M190 338C244 368.6 314 404 400 408V480H250C190 430 226 384 190 338ZM680 330C720 362 760 380 800 390V580H720C620 480 722 410 680 330Z"
      />
      <path class="middle" d="M0 530C150 520 270 440 400 430C500 490 640 560 800 560V800H0Z" />
      <path
        class="slip-face"
        d="M400 430C500 490 640 560 800 560V720H360C300 610 470 540 400 430Z"
      />
      <path class="near" d="M0 610C130 580 260 620 400 650C540 680 680 650 800 616V800H0Z" />
      <path
        class="pin"
        d="M400 432C372 388 330 350 330 298A70 70 0 0 1 470 298C470 350 428 388 400 432Z"
      />
      <path class="pin-icon" transform="translate(364 262) scale(3)" d="${pinIconPathData}" />
    </svg>
  `;
}
