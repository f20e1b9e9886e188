import type { Category } from '../../items/itemEnums.js';

function parseWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Parses `value: word word, value: word` into a map from each word to its value. */
function parseWordGroups(groups: string): [word: string, value: string][] {
  return groups.split(',').flatMap((group) => {
    const [value = '', words = ''] = group.split(':');
    return parseWords(words).map((word): [string, string] => [word, value.trim()]);
  });
}

/** English function words, with the fragments that an apostrophe leaves. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  parseWords(`
    a about after again all also am an and any are aren as at be because been before being between
    both but by can cant could couldn d did didn didnt do does doesn doesnt doing don dont during
    each for from had has hasn have haven having he her here hers him his how i if im in into is
    isn it its ive just ll m many may me might more most much must my myself no nor not of on once
    only or other our ours re s shall she should shouldn so some such t than that thats the their
    them then there these they this those through to too until us ve very was wasn we were weren
    what whats when where wheres which while who whom whose why will with would wouldn you your
  `),
);

/** Words with which people refer to a save or to the act of finding it, not to its content. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(
  parseWords(`
    ago anything bookmark bookmarked bookmarks clip clips earlier everything explain explained
    explains find found hey insta instagram link links looking maybe mention mentioned please post
    posted posts recently recommend recommended reel reels remember remind said save saved saves saw
    say says search seen show somebody someone something somewhere stuff summarise summarize summary
    talk talked talks tell thing things think tiktok tiktoks today tonight tweet tweets twitter vid
    video videos watched website yesterday
  `),
);

/** Nouns that are too general to identify a save, and words that name the fact being asked for. */
export const GENERIC_WORDS: ReadonlySet<string> = new Set(
  parseWords(`
    address amount best called cost costs date direction directions dude equipment get getting girl
    go goes good guy idea ideas ingredient ingredients instruction instructions kind lady list long
    made make man method name need needed often one ones person price quantity rid sort step steps
    take takes temp temperature time tip tips type use used want way ways woman
  `),
);

/** Words that also match every item of a category. */
export const CATEGORY_WORDS: Readonly<Partial<Record<Category, string[]>>> = {
  recipe: parseWords('recipe recipes dish dishes meal meals cooking'),
  travel: parseWords('travel trip trips itinerary itineraries holiday holidays vacation vacations'),
  place: parseWords('place places spot spots'),
  product: parseWords('product products shopping'),
  article: parseWords('article articles'),
  howto: parseWords('howto howtos tutorial tutorials'),
  fitness: parseWords('fitness workout workouts exercise exercises training'),
};

/** Number words, unit abbreviations and irregular forms, which a stemmer does not unify. */
export const WORD_ALIASES: ReadonlyMap<string, string> = new Map(
  parseWordGroups(`
    2: two, 3: three, 4: four, 5: five, 6: six, 7: seven, 8: eight, 9: nine, 10: ten, 11: eleven,
    12: twelve, 13: thirteen, 14: fourteen, 15: fifteen, 16: sixteen, 17: seventeen, 18: eighteen,
    19: nineteen, 20: twenty, 30: thirty, 40: forty, 50: fifty, 60: sixty, 70: seventy, 80: eighty,
    90: ninety,
    second: sec secs, minute: min mins, hour: hr hrs, gram: g gr, kilogram: kg kilo kilos,
    ounce: oz, pound: lb lbs, teaspoon: tsp, tablespoon: tbsp, litre: liter liters,
    millilitre: ml milliliter milliliters, metre: meter meters, kilometre: km kilometer kilometers,
    centimetre: cm centimeter centimeters, calorie: cal kcal,
    begin: began begun, become: became, break: broke broken, bring: brought, build: built,
    buy: bought, catch: caught, choose: chose chosen, come: came, drive: drove driven,
    eat: ate eaten, fall: fell fallen, fight: fought, fly: flew flown, freeze: froze frozen,
    give: gave given, grow: grew grown, hold: held, keep: kept, know: knew known, lead: led,
    lose: lost, make: made, meet: met, pay: paid, run: ran, sell: sold, send: sent, sing: sang sung,
    sleep: slept, speak: spoke spoken, spend: spent, take: took taken, teach: taught,
    throw: threw thrown, wear: wore worn, win: won, write: wrote written,
    child: children, foot: feet, knife: knives, loaf: loaves, man: men, shelf: shelves,
    tooth: teeth, woman: women
  `),
);
