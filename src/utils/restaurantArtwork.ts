import type { IllustrationName } from '@/components/ui';
import { resolveApiUrl } from '@/services/api/apiUrl';
import type { Restaurant } from '@/services/restaurants';
import { TINTS, type Tint } from '@/theme';

interface RestaurantArtwork {
  photo: string | null;
  illustration: IllustrationName;
  tint: Tint;
}

type CuisineRule = [RegExp, ...IllustrationName[]];

/** The first rule that matches wins, so dishes precede the regions that they belong to. */
const CUISINE_RULES: CuisineRule[] = [
  [/noodle|ramen|udon|soba|\b(pho|mee|mie)\b|phở|面|ラーメン/i, 'noodles'],
  [/sushi/i, 'sushi'],
  [/burger/i, 'burger'],
  [/chicken|wings|\bayam\b|치킨/i, 'chicken'],
  [/satay|\bsate\b|烤|bbq|barbecue|grill|steak|yakiniku|xinjiang|uyghur/i, 'skewer'],
  [/kebab|케밥|ケバブ|shawarma|gyros|turkish/i, 'kebab', 'wrap'],
  [/seafood|fish/i, 'fish', 'shrimp'],
  [/dumpling|dim sum/i, 'dumpling'],
  [/soup|hot ?pot|steamboat/i, 'soup'],
  [/coffee|caf[eé]|kopi/i, 'coffee'],
  [/\btea\b|juice/i, 'bubbleTea'],
  [/dessert|cake|ice cream|donut/i, 'cake', 'shavedIce'],
  [/bakery|breakfast/i, 'croissant', 'bread'],
  [/sandwich/i, 'sandwich'],
  [/salad|vegetarian|vegan/i, 'salad'],
  [/italian|pasta|pizza/i, 'pasta'],
  [/mexican/i, 'taco'],
  [/middle eastern|arab|lebanese|mediterranean|falafel|greek/i, 'falafel', 'wrap', 'kebab'],
  [/indian|pakistani|bangladeshi|afghan|mamak|biryani|nepal/i, 'stew', 'flatbread', 'curry'],
  [/malay|indonesian|padang|sundanese|javanese|\b(rice|nasi|warung)\b/i, 'curry', 'rice', 'skewer'],
  [/japanese/i, 'bento', 'noodles'],
  [/chinese|hui\b/i, 'dumpling', 'noodles'],
  [/korean|thai|vietnamese|cham\b|asian/i, 'soup', 'noodles', 'rice'],
  [/american|western|fast food|fries/i, 'fries', 'burger'],
];

function findRule(text: string): CuisineRule | undefined {
  return CUISINE_RULES.find(([pattern]) => pattern.test(text));
}

function pickByHash<Value>(values: Value[], text: string): Value {
  const hash = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return values[hash % values.length]!;
}

/** The photo, and an illustration and tint that are the same wherever the restaurant appears. */
export function getRestaurantArtwork(restaurant: Restaurant): RestaurantArtwork {
  const { id, name, cuisines, photoUrl } = restaurant;
  // Many imported restaurants have no cuisine, but name their dish.
  const rule = findRule(cuisines.join()) ?? findRule(name);
  const [, ...illustrations] = rule ?? [];
  return {
    photo: photoUrl && resolveApiUrl(photoUrl),
    illustration: rule ? pickByHash(illustrations, id) : 'plate',
    tint: pickByHash(Object.keys(TINTS) as Tint[], id),
  };
}
