/** The kind of fact that a question asks for, and how to recognize it in a sentence. */
export interface AnswerType {
  questionPattern: RegExp;
  answerPattern: RegExp;
  /** Whether an item without such a sentence cannot answer the question. */
  isRequired: boolean;
}

const NUMBER = String.raw`(?:\d[\d.,]{0,12}|[¼-¾]|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w{3,5}teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?|millions?|billions?|dozens?|half|twice|once)\b)`;
const TIME_UNIT = String.raw`(?:sec(?:ond)?|min(?:ute)?|hour|hr|day|night|week|month|year|decade|centur(?:y|ie))s?\b`;
const MONTH = String.raw`January|February|March|April|May|June|July|August|September|October|November|December`;

/** Matched in order against the question's folded words. */
const ANSWER_TYPES: AnswerType[] = [
  {
    questionPattern:
      /\bhow (?:long|often|many (?:seconds|minutes|hours|days|weeks))\b|\b(?:cook|cooking|bake|baking|prep) time\b/,
    answerPattern: new RegExp(
      String.raw`(?:${NUMBER}|\b(?:an?|few|several|every|per)\b)[ -]?(?:\w+ )?${TIME_UNIT}|\d ?[shm]\b|\b(?:overnight|until|daily|weekly|hourly)\b|${NUMBER} ?(?:km|kilomet|mile|met|feet|inch|cm|breath)`,
      'i',
    ),
    isRequired: true,
  },
  {
    questionPattern:
      /\b(?:price|prices|cost|costs)\b.{0,40}$|\bhow (?:expensive|much (?:is|was|are|were))\b|\bhow much .*\b(?:pay|paid|spend|spent)\b/,
    answerPattern:
      /\p{Sc}|\b(?:dollars?|euros?|pounds|bucks|quid|yen|pesos|rupees|cents|usd|eur|gbp|free|costs?|price)\b/iu,
    isRequired: false,
  },
  {
    questionPattern:
      /\b(?:what|which|oven) (?:\w+ ){0,2}(?:temperature|temp)\b|\bhow (?:hot|warm|cold)\b|\btemp(?:erature)?$/,
    answerPattern: /°|\bdegrees?\b|\d ?[CF]\b|\bgas mark\b|\b(?:low|medium|high) heat\b/i,
    isRequired: true,
  },
  {
    questionPattern:
      /\bhow (?:many|much|old|far|heavy|big|large|tall|high|wide|deep|fast)\b|\bwhat (?:percent\w*|size|number|proportion)\b/,
    answerPattern: new RegExp(
      String.raw`${NUMBER}|\ban? (?:cup|spoon|\w+spoon|pinch|handful|splash|can|little)\b`,
      'i',
    ),
    isRequired: false,
  },
  {
    questionPattern: /\b(?:what|which) (?:year|decade|century)\b/,
    answerPattern: /\b\d{3,4}s?\b|\bcentury\b/,
    isRequired: false,
  },
  {
    questionPattern:
      /^when\b|\bwhen$|\b(?:what|which) (?:time|day|days|date|month|season)\b|\bopening (?:hours|times)\b/,
    answerPattern: new RegExp(
      String.raw`\b(?:${MONTH}|\d{4}s?|\w{3,6}days?|spring|summer|autumn|winter|noon|midnight|morning|evening|weekends?|century|ago|o'clock|half past)\b|\d ?[ap]\.?m\b|\d:\d\d`,
      'i',
    ),
    isRequired: false,
  },
  {
    questionPattern: /\baddress (?:of|for)\b|\baddress$|\b(?:what|which) street\b/,
    answerPattern:
      /\d.{1,40}\b(?:st|street|ave|avenue|rd|road|blvd|boulevard|lane|square|drive|way)\b|\b(?:rue|rua|via|calle|located)\b/i,
    isRequired: false,
  },
  {
    questionPattern: /^(?:where|wheres)\b/,
    answerPattern:
      /\b(?:in|at|on|near|from|to) (?:the )?\p{Lu}|\b[Ll]ocated\b|\d \p{Lu}.{1,30}\b(?:St|Street|Ave|Road)\b/u,
    isRequired: false,
  },
  {
    questionPattern: /\b(?:who|whom|whose|name|called)\b/,
    answerPattern: /\p{Lu}\p{Ll}+ \p{Lu}|\p{Ll},? \p{Lu}\p{Ll}|\b(?:called|named|known as)\b/u,
    isRequired: false,
  },
  {
    questionPattern: /^why\b/,
    answerPattern:
      /\b(?:because|since|due to|so that|so (?:it|they|the)|or (?:you|it)|otherwise|in order to)\b/i,
    isRequired: false,
  },
];

export function findAnswerType(words: string[]): AnswerType | undefined {
  const question = words.join(' ');
  return ANSWER_TYPES.find(({ questionPattern }) => questionPattern.test(question));
}
