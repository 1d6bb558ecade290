import { mdiContentCopy, mdiCrosshairsGps, mdiFlagVariant, mdiNavigation } from "@mdi/js";
import { buildAppLink, type SharedSpot } from "@slipface/shared/shareLinks";
import { formatDecimalDegrees, formatDegreesMinutes } from "@slipface/shared/units";
import { html } from "hono/html";
import { renderDuneScene, renderIcon, type Html } from "./graphics";
import { renderLayout } from "./layout";

interface SpotPageOptions {
  spot: SharedSpot;
  /** The public host name, for the absolute URL of the preview image. */
  host: string;
  googleMaps: { key: string; nonce: string } | null;
}

function renderHead({ spot, host, googleMaps }: SpotPageOptions): Html {
  const description = `${formatDecimalDegrees(spot)} · See how far it is and which way to go.`;
  // Google's script copies the nonces of the first script and style elements to those that it adds.
  return html`
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Slipface" />
    <meta property="og:title" content="${spot.name}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="https://${host}/assets/preview.png" />
    <meta name="twitter:card" content="summary_large_image" />
    ${googleMaps && html`<style nonce="${googleMaps.nonce}"></style>`}
    <script type="module" src="/assets/page.js" nonce="${googleMaps?.nonce}"></script>
  `;
}

/** Starts hidden, like every element that needs the page's script. */
function renderDirectionCard(): Html {
  return html`
    <section id="direction" class="card" aria-label="Straight line from you" hidden>
      <dl class="readouts">
        <div>
          <dt class="label">Distance</dt>
          <dd id="distance" class="readout"></dd>
          <dd id="metric-distance" class="caption"></dd>
        </div>
        <div>
          <dt class="label">Bearing</dt>
          <dd id="bearing" class="readout"></dd>
          <dd class="caption">From you</dd>
        </div>
      </dl>
      <div class="compass" aria-hidden="true">
        N<span id="arrow">${renderIcon(mdiNavigation)}</span>
      </div>
    </section>
  `;
}

function renderCoordinatesCard(spot: SharedSpot): Html {
  const { lat, lon } = formatDegreesMinutes(spot);
  return html`
    <section class="card">
      <dl>
        <dt class="label">Coordinates</dt>
        <dd id="coordinates" class="coordinates">${formatDecimalDegrees(spot)}</dd>
        <dd class="caption">${lat} · ${lon}</dd>
      </dl>
      <button id="copy" class="button compact" type="button" hidden>
        ${renderIcon(mdiContentCopy)}<span id="copy-label" aria-live="polite">Copy</span>
      </button>
    </section>
  `;
}

export function renderSpotPage(options: SpotPageOptions): Html {
  const { spot, googleMaps } = options;
  return renderLayout({
    title: spot.name,
    head: renderHead(options),
    figure: html`
      <figure>
        ${renderDuneScene(mdiFlagVariant)}
        <div
          id="map"
          data-lat="${spot.lat}"
          data-lon="${spot.lon}"
          data-key="${googleMaps?.key}"
          inert
        ></div>
      </figure>
    `,
    content: html`
      <hgroup>
        <p class="label">Shared spot</p>
        <h1 dir="auto">${spot.name}</h1>
      </hgroup>
      ${renderDirectionCard()} ${renderCoordinatesCard(spot)}
      <button id="locate" class="button" type="button" hidden>
        ${renderIcon(mdiCrosshairsGps)}Show distance from me
      </button>
      <p id="location-status" class="caption" role="status"></p>
      <a class="button primary" href="${buildAppLink(spot)}"
        >${renderIcon(mdiNavigation)}Open in Slipface</a
      >
    `,
  });
}
