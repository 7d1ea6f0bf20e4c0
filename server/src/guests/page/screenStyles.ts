import { html } from '../../core/html';

/** The colors are those of the app's light and dark palettes. */
export const SCREEN_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    font:
      106.25%/1.47 -apple-system,
      BlinkMacSystemFont,
      'Segoe UI',
      Roboto,
      Arial,
      sans-serif;
    --page: #f5f7fb;
    --card: #fff;
    --line: #d9e2ec;
    --control: #70869c;
    --text: #102a43;
    --muted: #46617c;
    --accent: #14606e;
    --on-accent: #fff;
    --brass: #a97e2f;
    --success-fill: #e6f3ec;
    --success-text: #17603d;
    --caution-fill: #fcf3e2;
    --caution-text: #75490a;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      --page: #0b1622;
      --card: #152536;
      --line: #2d3f52;
      --control: #7489a0;
      --text: #f0f4f8;
      --muted: #bcccdc;
      --accent: #7ccbd6;
      --on-accent: #0b1622;
      --brass: #d9b46a;
      --success-fill: #14342a;
      --success-text: #9bdcb8;
      --caution-fill: #372c16;
      --caution-text: #f1d59c;
    }
  }
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
  }
  body {
    background: var(--page);
    color: var(--text);
    overflow-wrap: anywhere;
  }
  a,
  summary {
    color: var(--accent);
  }
  svg {
    flex: none;
    width: 1.4rem;
    height: 1.4rem;
  }
  header {
    padding: 20px 0 56px;
    background: #102a43;
    color: #f0f4f8;
  }
  h1 {
    margin: 24px 0 4px;
    font-size: 1.65rem;
    line-height: 1.2;
  }
  h2 {
    padding-left: 8px;
    border-left: 4px solid var(--brass);
    font-size: 1.12rem;
    line-height: 1.2;
  }
  h3 {
    font-size: 1rem;
  }
  ul {
    padding-left: 1.2em;
  }
  li + li {
    margin-top: 0.4em;
  }
  li::marker {
    color: var(--brass);
  }
  small,
  dt {
    display: block;
    color: var(--muted);
    font-size: 0.88rem;
  }
  img {
    width: 100%;
    height: auto;
    aspect-ratio: 3 / 2;
    border-radius: 12px;
    object-fit: cover;
  }
  summary {
    padding: 12px 0;
    cursor: pointer;
  }
  code {
    font-size: 0.88rem;
    -webkit-user-select: all;
    user-select: all;
  }
  .column {
    max-width: 680px;
    margin-inline: auto;
    padding-inline: 16px;
  }
  main,
  .card,
  .facts {
    display: grid;
    gap: 16px;
  }
  main.column {
    margin-top: -32px;
    padding-bottom: 32px;
  }
  .brand {
    display: flex;
    gap: 8px;
    color: #d9b46a;
    font-weight: 600;
  }
  .card {
    align-content: start;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
  }
  .pair {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
    gap: 8px;
  }
  .status {
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--success-fill);
    --status-text: var(--success-text);
  }
  .status.caution {
    background: var(--caution-fill);
    --status-text: var(--caution-text);
  }
  .status strong {
    display: flex;
    gap: 8px;
    color: var(--status-text);
  }
  .readout {
    display: block;
    font-size: 2rem;
    font-weight: 700;
    line-height: 1.25;
  }
  a.readout {
    padding: 4px 0;
    text-decoration: none;
  }
  .button {
    display: grid;
    min-height: 52px;
    padding: 8px 12px;
    place-items: center;
    border: 1px solid var(--control);
    border-radius: 12px;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }
  .button.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  .button:active {
    opacity: 0.7;
  }
  @media screen {
    .print-only {
      display: none;
    }
  }
</style>`;
