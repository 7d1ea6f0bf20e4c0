import { html } from '../../core/html';

export const PRINT_STYLES = html`<style media="print">
  @page {
    margin: 0.5in;
  }
  :root {
    color-scheme: light;
    font-size: 11pt;
    line-height: 1.3;
    --page: #fff;
  }
  :root.compact {
    font-size: 8.5pt;
  }
  :root.dense {
    font-size: 7pt;
    line-height: 1.2;
  }
  .screen-only,
  .dense img,
  :root:not(.regular) br {
    display: none;
  }
  header {
    padding: 0;
    background: none;
  }
  header,
  .brand,
  a {
    color: var(--text);
    text-decoration: none;
  }
  h1 {
    margin: 0.5rem 0 0;
  }
  img {
    width: auto;
    height: 1.3in;
  }
  .column {
    max-width: none;
    padding: 0;
  }
  main.column {
    grid-template-columns: 3fr 2fr;
    margin-top: 1rem;
    padding: 0;
  }
  main,
  .card,
  .facts {
    gap: 0.6rem;
  }
  main > * {
    grid-column: 1 / -1;
  }
  #schedule {
    grid-area: 1 / 1;
  }
  #captain {
    grid-area: 1 / 2;
  }
  #meeting {
    grid-template-columns: 1fr auto;
  }
  #meeting > * {
    grid-column: 1;
  }
  #meeting img {
    grid-area: 1 / 2 / span 3;
  }
  .card,
  .status {
    padding: 0.7rem;
  }
  .status {
    border: 1px solid var(--status-text);
  }
  .readout {
    font-size: 1.6rem;
  }
  ul {
    columns: 2;
    column-gap: 2.5em;
  }
  li {
    break-inside: avoid;
  }
  li + li {
    margin-top: 0.15em;
  }
</style>`;
