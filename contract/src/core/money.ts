/** "$1,250", or "$1,250.50" where there are cents. */
export function formatDollars(amountCents: number): string {
  const digits = amountCents % 100 === 0 ? 0 : 2;
  const figure = (Math.abs(amountCents) / 100).toFixed(digits).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${amountCents < 0 ? '−' : ''}$${figure}`;
}
