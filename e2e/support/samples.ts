import { getOrigins } from './origins';

/** A page of server/dev/sampleSite. */
export interface Sample {
  path: string;
  title: string;
}

export const SAMPLES = {
  recipeVideo: { path: '/lemon-pasta', title: 'Creamy lemon pasta in 15 minutes' },
  article: { path: '/why-we-forget', title: 'Why we forget most of what we read' },
  blogRecipe: { path: '/banana-bread', title: 'Brown butter banana bread' },
  travelGuide: { path: '/lisbon-guide', title: 'Three days in Lisbon' },
  guestRecipe: { path: '/shakshuka', title: 'One-pan shakshuka with feta' },
} satisfies Record<string, Sample>;

/** The folder that `demo` shares with `guest` in the sample library. */
export const SHARED_FOLDER_NAME = 'What to eat';

export function getSampleUrl(sample: Sample): string {
  return getOrigins().sampleSite + sample.path;
}
