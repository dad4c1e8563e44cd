const COUNT_FORMAT = new Intl.NumberFormat('en-SG');

/** `pluralize(1200, 'item')` gives "1,200 items". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
