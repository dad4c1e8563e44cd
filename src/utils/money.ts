const DOLLAR_FORMAT = new Intl.NumberFormat('en-SG', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** 650 gives "S$6.50". */
export function formatMoney(cents: number): string {
  return `S$${DOLLAR_FORMAT.format(cents / 100)}`;
}

/** "6.5" gives 650. Returns null unless `text` is an amount with at most two decimals. */
export function parseMoney(text: string): number | null {
  // The decimal keypad has only a comma in Indonesia and Vietnam.
  const amount = text.trim().replace(',', '.');
  return /^\d+(\.\d{1,2})?$/.test(amount) ? Math.round(Number(amount) * 100) : null;
}
