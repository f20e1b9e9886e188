import type { IconName } from '../ui/Icon';
import { hues, type Hue } from '../ui/theme';

/** In display order. */
export const TEXT_SECTION_FIELDS = ['screen_text', 'transcript', 'page_text', 'caption'] as const;

export type TextSectionField = (typeof TEXT_SECTION_FIELDS)[number];

export const TEXT_SECTIONS: Record<TextSectionField, { title: string; icon: IconName; hue: Hue }> =
  {
    screen_text: { title: 'On-screen text', icon: 'scan-outline', hue: hues.sky },
    transcript: { title: 'Transcript', icon: 'mic-outline', hue: hues.pink },
    page_text: { title: 'Page text', icon: 'document-text-outline', hue: hues.teal },
    caption: { title: 'Caption', icon: 'chatbubble-outline', hue: hues.orange },
  };
