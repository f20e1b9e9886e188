/** What is known about a post before any of its media is downloaded. */
export interface PostDetails {
  title?: string;
  author?: string;
  caption?: string;
  /** The post's photos, in display order. */
  imageUrls?: string[];
  /** The codes of the subtitle tracks that are not translations, when the platform says so. */
  spokenLanguages?: string[];
}
