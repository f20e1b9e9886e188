/** Each keeps the original text, by which the screens' locators find their card. */
const TITLE_VARIANTS = [
  (title: string) =>
    `🍋✨ ${title}, the one that everybody has been asking about all week (save this for later) 👩‍🍳🔥`,
  (title: string) => `أفضل وصفة سريعة وسهلة للعشاء في خمس عشرة دقيقة فقط ${title}`,
  (title: string) => `${title} #Donaudampfschifffahrtsgesellschaftskapitänsmützenhalter`,
  (title: string) => `המדריך המלא והמעודכן לסוף שבוע מושלם 🌍 ${title}`,
];

/** A `JSON.parse` reviver that lengthens titles and names, with emoji and right-to-left text. */
export function lengthenText(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  switch (key) {
    case 'title':
      return TITLE_VARIANTS[value.length % TITLE_VARIANTS.length]?.(value);
    case 'name':
      return `${value} 🎉 for the long weekend مع العائلة والأصدقاء`;
    case 'display_name':
    case 'owner_display_name':
      return `${value} with a very long double-barrelled name`;
    default:
      return value;
  }
}
