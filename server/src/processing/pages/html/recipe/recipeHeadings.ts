import type { TextBlock } from '../dom/textBlocks.js';

const MAX_HEADING_LENGTH = 40;

const INGREDIENTS_PATTERN =
  /^(the |recipe )?(ingr[eé]di[eë]n\p{L}*|zutaten|składniki|suroviny|hozzávalók|ainekset|malzemeler|ингредиенты|продукты|υλικά|材料|食材|재료)(?!\p{L})/iu;
const STEPS_PATTERN =
  /^(the |recipe |cooking )?(instructions?|directions?|method|steps|step.by.step|preparation|procedure|how to (make|cook|prepare)|zubereitung|anleitung|préparation|étapes|preparación|elaboración|instrucciones|preparazione|procedimento|modo de (preparo|fazer)|preparação|bereiding(swijze)?|gör så här|fremgangsmå[dt]e|przygotowanie|postup|elkészítés|hazırlanışı|(способ )?приготовлени[ея]|εκτέλεση|作り方|做法|만드는 법)(?!\p{L}| ?time|:? ?\d)/iu;
const OTHER_SECTION_PATTERN =
  /^(recipe |special )?(notes?|tips?|nutrition\w*|comments?|reviews?|details|equipment|tools|you.ll need)\b/i;

const createHeadingMatcher = (pattern: RegExp) => (block: TextBlock) =>
  block.text.length <= MAX_HEADING_LENGTH && !block.text.endsWith('.') && pattern.test(block.text);

export const isIngredientsHeading = createHeadingMatcher(INGREDIENTS_PATTERN);
export const isStepsHeading = createHeadingMatcher(STEPS_PATTERN);
export const isOtherSectionHeading = createHeadingMatcher(OTHER_SECTION_PATTERN);
