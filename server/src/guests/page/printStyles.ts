import { html } from '../../core/html';

export const PRINT_STYLES = html`<style media="print">
  @page {
    margin: 0.5in;
  }
  :root {
    color-scheme: light;
    font-size: 10.5pt;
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
  :root.densest {
    font-size: 5.75pt;
    line-height: 1.15;
  }
  .screen-only,
  :is(.dense, .densest) :is(img, br) {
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
    height: 1.2in;
  }
  .column {
    max-width: none;
    padding: 0;
  }
  main.column {
    grid-template-columns: 4fr 3fr;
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
    grid-area: 1 / 1 / span 2;
  }
  #meeting,
  #captain {
    grid-column: 2;
  }
  #directions {
    grid-template: auto 1fr / 1fr auto;
  }
  #directions > * {
    grid-column: 1;
  }
  #directions img {
    grid-area: 1 / 2 / span 2;
  }
  .facts div {
    display: grid;
    grid-template-columns: 9rem 1fr;
    align-items: baseline;
  }
  .card,
  .status {
    padding: 0.7rem;
  }
  .status {
    border: 1px solid var(--status-text);
  }
  .readout {
    font-size: 1.5rem;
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
