import type { Category } from '../../services/api/types';
import type { IconName } from '../ui/Icon';
import { hues, type Hue } from '../ui/theme';

export const CATEGORY_STYLES = {
  recipe: { label: 'Recipe', icon: 'restaurant', hue: hues.orange },
  travel: { label: 'Travel', icon: 'airplane', hue: hues.sky },
  place: { label: 'Place', icon: 'location', hue: hues.pink },
  product: { label: 'Product', icon: 'pricetag', hue: hues.yellow },
  article: { label: 'Article', icon: 'newspaper', hue: hues.indigo },
  howto: { label: 'How-to', icon: 'construct', hue: hues.teal },
  fitness: { label: 'Fitness', icon: 'barbell', hue: hues.lime },
  other: { label: 'Other', icon: 'shapes', hue: hues.slate },
} as const satisfies Record<Category, { label: string; icon: IconName; hue: Hue }>;
