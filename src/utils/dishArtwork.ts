import type { IllustrationName } from '@/components/ui';
import type { Tint } from '@/theme';

interface Artwork {
  illustration: IllustrationName;
  tint: Tint;
}

// The first match wins, so a dish's form ("chicken soup") precedes its ingredient ("chicken").
const ARTWORK_RULES: readonly (readonly [RegExp, IllustrationName, Tint])[] = [
  [/\b(kopi|coffee|latte|milo)\b/, 'coffee', 'peach'],
  [/\b(bandung|shake|lassi|cendol|smoothie|iced)\b/, 'bubbleTea', 'blue'],
  [/\b(teh|tea|matcha)\b/, 'tea', 'purple'],
  [/\b(drinks?|beverages?|juices?|minuman)\b/, 'softDrink', 'blue'],
  [/\b(desserts?|kuih|cakes?|baklava|ondeh|sticky rice)\b/, 'shavedIce', 'purple'],
  [/\b(noodles?|mee|mie|ramen|laksa|pad thai|bihun|udon)\b/, 'noodles', 'peach'],
  [/\b(soups?|soto|sup|bakso|tom yum)\b/, 'soup', 'peach'],
  [/\b(nasi lemak|biryani|briyani|curry rice)\b/, 'curry', 'green'],
  [/\b(rice|nasi|ketupat)\b/, 'rice', 'yellow'],
  [/\b(satay|sate|shish|skewers?|otak)\b/, 'skewer', 'peach'],
  [/\b(kebabs?|shawarma)\b/, 'kebab', 'green'],
  [/\b(prata|naan|roti|murtabak|breads?)\b/, 'flatbread', 'yellow'],
  [/\b(dumplings?|gyoza|puffs?)\b/, 'dumpling', 'blue'],
  [/\bburgers?\b/, 'burger', 'yellow'],
  [/\b(toast|sandwich(es)?)\b/, 'bread', 'yellow'],
  [/\b(rendang|curry|stew|lodeh|lontong)\b/, 'stew', 'peach'],
  [/\b(chicken|ayam|karaage)\b/, 'chicken', 'yellow'],
  [/\b(fish|ikan|lele)\b/, 'fish', 'blue'],
  [/\b(prawns?|shrimp|udang|seafood)\b/, 'shrimp', 'blue'],
  [/\b(eggs?|telur)\b/, 'egg', 'yellow'],
  [/\b(salads?|cucumber|sprouts|sayur|mezze)\b/, 'salad', 'green'],
];

function findArtwork(text: string): Artwork | undefined {
  const rule = ARTWORK_RULES.find(([pattern]) => pattern.test(text.toLowerCase()));
  return rule && { illustration: rule[1], tint: rule[2] };
}

/** The illustration for a dish without a photo, chosen by its name, else by its category. */
export function getDishArtwork(name: string, category = ''): Artwork {
  return findArtwork(name) ?? findArtwork(category) ?? { illustration: 'plate', tint: 'green' };
}
