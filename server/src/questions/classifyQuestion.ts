export type QuestionKind =
  /** "Which workouts did I save?" */
  | 'saves'
  | 'ingredients'
  | 'steps'
  /** Ingredients and steps. */
  | 'recipe'
  /** "How do I make the dal?": the steps, unless the question is about one detail of them. */
  | 'method'
  /** "What was the lemon pasta?" */
  | 'overview'
  | 'detail';

const OWNERSHIP = String.raw`(?:(?:did|have|do) (?:i|we) (?:\w+ )?(?:saved?|have|got|bookmark(?:ed)?)|(?:i|we) (?:ve |have )?(?:saved|bookmarked|have))`;

const SAVE_NOUNS = '(?:recipes|workouts|articles|products|places|trips|videos|posts|saves)';

/** Matched in order against the question's folded words. */
const KIND_PATTERNS: [QuestionKind, RegExp][] = [
  [
    'ingredients',
    /\bingredients\b|\bshopping list\b|^what (?:s |is |goes |was )in(?:to)? |^whats in /,
  ],
  [
    'ingredients',
    /^what (?:(?:equipment|tools|materials|supplies) )?(?:do|will|would) (?:i|you|we) need (?:for|to (?!know|do)\w+)\b/,
  ],
  [
    'steps',
    /\b(?:steps|instructions|directions|the \w+ step|step \d+)\b|^what (?:s|is|was|are|were) the (?:method|exercises|moves|stretches)\b|^(?:what|which) (?:exercises|moves|stretches) (?:are|were) in\b/,
  ],
  [
    'saves',
    new RegExp(
      String.raw`^(?:which|what|how many) (?!was |is |s )(?:\w+ ){0,3}\w+s (?:\w+ ){0,3}${OWNERSHIP}\b(?! to\b)`,
    ),
  ],
  [
    'saves',
    new RegExp(String.raw`^what (?:else )?${OWNERSHIP}\b(?! to\b)|^${OWNERSHIP} any(?:thing)?\b`),
  ],
  [
    'saves',
    /^(?:list|all|everything)\b|^any(?: \w+){1,5}$|^(?:show|give|find)(?: me)? (?:all|every\w*|(?:my|some) (?:\w+ ){0,2}\w+s\b)/,
  ],
  [
    'saves',
    new RegExp(
      String.raw`^(?:what are |show me |show )?(?:my )?(?:\w+ ){0,2}${SAVE_NOUNS}(?: (?:about|with|in|for|on|today|tonight)\b|$)`,
    ),
  ],
  ['saves', new RegExp(String.raw`^(?:which|what) (?:of my )?(?:\w+ )?${SAVE_NOUNS}\b`)],
  [
    'recipe',
    /^(?:what s|whats|what is|give me|show me|tell me) the (?:\w+ ){0,4}recipe\b|^(?:the )?(?:full )?recipe for\b/,
  ],
  ['method', /^how (?:to|(?:do|did|does|can|should|would) (?:i|you|we|she|he|they))\b/],
  ['overview', /^(?:what|which|where) (?:s|is|was|were) (?:that|those)\b|^(?:whats|wheres) that\b/],
  ['overview', /^what (?:was|were) the(?: (?!(?:of|for|on|to|in) )\w+){1,5}$|^what .* about$/],
  ['overview', /^(?:which|what) (?:one|save|video|post|article|recipe|reel|tiktok|clip|link)\b/],
  [
    'overview',
    /^(?:(?:can|could) you (?:find|show)|did i save|didn t i|do i have|where (?:s|is) the \w*(?:video|post|recipe|article))\b/,
  ],
];

const INTERROGATIVE_PATTERN =
  /\b(?:what|whats|which|when|who|whom|whose|why|how)\b|^(?:\w+ )?(?:where|wheres)\b|^(?:is|are|was|were|do|does|did|can|could|should|will|has|have|name)\b/;

/** `question` is the folded words of the question, joined by spaces. */
export function classifyQuestion(question: string): QuestionKind {
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(question))?.[0];
  return kind ?? (INTERROGATIVE_PATTERN.test(question) ? 'detail' : 'overview');
}
