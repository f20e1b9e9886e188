/** The kind of fact that a question asks for, and how to recognize it in a sentence. */
export interface AnswerType {
  questionPattern: RegExp;
  answerPattern: RegExp;
  /** Whether the pattern finds nearly every such fact, so that an item without a match has none. */
  isReliable: boolean;
  /** The most direct statement of the fact, such as a number beside the thing counted. */
  exactPattern?: RegExp;
  /** The word with which pages label the fact, as in "Cook time: 1 h". */
  label?: string;
}

const NUMBER = String.raw`(?:\d[\d.,]{0,12}|[¼-¾]|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w{3,5}teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?|millions?|billions?|dozens?|half|twice|once)\b)`;
const TIME_UNIT = String.raw`(?:sec(?:ond)?|min(?:ute)?|hour|hr|day|night|week|month|year|decade|centur(?:y|ie))s?\b`;
const MONTH = String.raw`January|February|March|April|May|June|July|August|September|October|November|December`;

/** A house number and a capitalized street name. */
const ADDRESS_PATTERN = /\b\d{1,4}[a-z]? (?:\p{Lu}\S* (?:\d+\w\w )?){1,3}\p{Lu}\p{Ll}/u;

/** The words after "how" that the patterns below recognize. */
export const MEASURE_WORDS =
  'long often many much expensive heavy hot warm cold old far big large tall high wide deep fast'.split(
    ' ',
  );

/** Matched in order against the question's folded words. */
const ANSWER_TYPES: AnswerType[] = [
  {
    questionPattern:
      /\bhow (?:long|often|many (?:seconds|minutes|hours|days|weeks))\b|\b(?:cook|cooking|bake|baking|prep) time\b/,
    answerPattern: new RegExp(
      String.raw`(?:${NUMBER}|\b(?:an?|few|several|every|per)\b)[ -]?(?:\w+ )?${TIME_UNIT}|\d ?[shm]\b|\b(?:overnight|until|daily|weekly|hourly)\b|${NUMBER} ?(?:km|kilomet|mile|met|feet|inch|cm|breath)`,
      'i',
    ),
    exactPattern: new RegExp(String.raw`${NUMBER}[ -]?(?:${TIME_UNIT}|h\b)`, 'i'),
    label: 'time',
    isReliable: true,
  },
  {
    questionPattern:
      /^(?:what s|whats|what is|what was) the (?:price|cost)\b|\b(?:price|cost)$|\bhow (?:expensive|much (?:is|was|are|were)(?! .*\b(?:needed|used|added|in)\b))\b|\bhow much .*\b(?:cost|pay|paid)\b/,
    answerPattern:
      /\p{Sc}|\b(?:dollars?|euros?|pounds|bucks|quid|yen|pesos|rupees|kron\w+|francs|baht|cents|usd|eur|gbp|free|costs?|price|paid|pay)\b/iu,
    isReliable: true,
  },
  {
    questionPattern: /\bhow heavy\b|\bweigh$|\bthe weight of\b/,
    answerPattern: new RegExp(
      String.raw`${NUMBER} ?(?:k?g|kilo\w*|grams?|lbs?|pounds?|oz|ounces?|ton\w*)\b`,
      'i',
    ),
    isReliable: true,
  },
  {
    questionPattern:
      /\b(?:what|which|oven) (?:\w+ ){0,2}(?:temperature|temp)\b|\bhow (?:hot|warm|cold)\b|\btemp(?:erature)?$/,
    answerPattern: /°|\bdegrees?\b|\d ?[CF]\b|\bgas mark\b|\b(?:low|medium|high) heat\b/i,
    exactPattern: /\d ?(?:°|[CF]\b)|\bdegrees\b/,
    isReliable: true,
  },
  {
    questionPattern:
      /\bhow (?:many|much|old|far|big|large|tall|high|wide|deep|fast)\b|\bwhat (?:percent\w*|size|number|proportion)\b/,
    answerPattern: new RegExp(
      String.raw`${NUMBER}|\ban? (?:cup|spoon|\w+spoon|pinch|handful|splash|can|little)\b`,
      'i',
    ),
    isReliable: false,
  },
  {
    questionPattern: /\b(?:what|which) (?:year|decade|century)\b/,
    answerPattern: /\b\d{3,4}s?\b|\bcentury\b/,
    isReliable: false,
  },
  {
    questionPattern:
      /^when\b|\bwhen$|\b(?:what|which) (?:time|day|days|date|month|season)\b|\bopening (?:hours|times)\b/,
    answerPattern: new RegExp(
      String.raw`\b(?:${MONTH}|\d{4}s?|\w{3,6}days?|spring|summer|autumn|winter|noon|midnight|morning|evening|weekends?|century|ago|o'clock|half past)\b|\d ?[ap]\.?m\b|\d:\d\d`,
      'i',
    ),
    isReliable: false,
  },
  {
    questionPattern: /\bthe address (?:of|for)\b|^(?:what s|whats|what is) .*\baddress$/,
    answerPattern:
      /\d.{1,40}\b(?:st|street|ave|avenue|rd|road|blvd|boulevard|lane|square|drive|way)\b|\b(?:rue|rua|via|calle|located|address)\b|stra(?:ss|ß)e \d/iu,
    exactPattern: ADDRESS_PATTERN,
    isReliable: true,
  },
  {
    questionPattern: /^(?:where|wheres)\b/,
    answerPattern:
      /\b(?:in|at|on|near|from|to) (?:the )?\p{Lu}|\b[Ll]ocated\b|\d \p{Lu}.{1,30}\b(?:St|Street|Ave|Road)\b/u,
    exactPattern: ADDRESS_PATTERN,
    isReliable: false,
  },
  {
    questionPattern: /\b(?:who|whom|whose|name|called)\b/,
    answerPattern: /\p{Lu}\p{Ll}+ \p{Lu}|\p{Ll},? \p{Lu}\p{Ll}|\b(?:called|named|known as)\b/u,
    isReliable: false,
  },
  {
    questionPattern: /^why\b/,
    answerPattern:
      /\b(?:because|since|due to|so that|so (?:it|they|the)|or (?:you|it)|otherwise|in order to)\b/i,
    isReliable: false,
  },
];

const COUNTED_WORD_PATTERN = /\bhow (?:many|much) ([a-z]{3,})\b/;

/** Matches "4 eggs" and "50g of parmesan" for a question that counts eggs or parmesan. */
function buildCountPattern(question: string): RegExp | undefined {
  const word = COUNTED_WORD_PATTERN.exec(question)?.[1]?.replace(/e?s$/, '');
  return word ? new RegExp(String.raw`${NUMBER}\S* (?:\S+ ){0,2}${word}`, 'i') : undefined;
}

export function findAnswerType(question: string): AnswerType | undefined {
  const answerType = ANSWER_TYPES.find(({ questionPattern }) => questionPattern.test(question));
  return answerType && { exactPattern: buildCountPattern(question), ...answerType };
}
