import { html, type Markup } from '../../core/html';
import { PRINT_STYLES } from './printStyles';
import { SCREEN_STYLES } from './screenStyles';

const BELL_ICON = html`<svg viewBox="-190 -245 380 380" aria-hidden="true" fill="currentColor">
  <circle cy="-200" r="27" fill="none" stroke="currentColor" stroke-width="17" />
  <path
    d="M-31 88a31 31 0 0 0 62 0zM0-176c-58 0-88 34-93 92-5 56-14 92-46 118h278c-32-26-41-62-46-118-5-58-35-92-93-92z"
  />
  <rect x="-164" y="46" width="328" height="30" rx="15" />
</svg>`;

export type PrintDensity = 'regular' | 'compact' | 'dense' | 'densest';

interface DocumentOptions {
  title: string;
  subtitle?: string;
  content: Markup;
  printDensity?: PrintDensity;
}

export function renderDocument({
  title,
  subtitle,
  content,
  printDensity = 'regular',
}: DocumentOptions): string {
  return html`<!doctype html>
    <html lang="en-US" class="${printDensity}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow, noarchive" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" content="#102a43" />
        <title>${title} · Eight Bells</title>
        ${SCREEN_STYLES} ${PRINT_STYLES}
      </head>
      <body>
        <header>
          <div class="column">
            <p class="brand">${BELL_ICON} Eight Bells</p>
            <h1>${title}</h1>
            ${subtitle && html`<p>${subtitle}</p>`}
          </div>
        </header>
        <main class="column">${content}</main>
      </body>
    </html>`.source;
}
