import type { Source } from '../../services/api/types';
import type { IconName } from '../ui/Icon';
import { hues, type Hue } from '../ui/theme';

export const SOURCE_STYLES: Record<Source, { label: string; icon: IconName; hue: Hue }> = {
  instagram: { label: 'Instagram', icon: 'logo-instagram', hue: hues.pink },
  tiktok: { label: 'TikTok', icon: 'logo-tiktok', hue: hues.teal },
  x: { label: 'X', icon: 'logo-x', hue: hues.slate },
  web: { label: 'Web page', icon: 'globe-outline', hue: hues.violet },
};
