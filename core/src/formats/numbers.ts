/** Number formats. `Intl` is avoided: it writes rupiah with a no-break space and is slow on Hermes. */
export type Language = 'id' | 'en';

export function formatRupiah(amountIdr: number): string {
  return `Rp ${String(amountIdr).replace(/\B(?=(\d{3})+$)/g, '.')}`;
}

/** Rounds `value` to one decimal and omits a trailing zero. */
export function formatDecimal(value: number, language: Language): string {
  const text = String(Math.round(value * 10) / 10);
  return language === 'id' ? text.replace('.', ',') : text;
}

/** Keeps one decimal below 10 km. */
export function formatDistance(distanceKm: number, language: Language): string {
  return `${formatDecimal(distanceKm < 10 ? distanceKm : Math.round(distanceKm), language)} km`;
}
