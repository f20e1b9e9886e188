export interface Origins {
  api: string;
  noteSite: string;
  preview: string;
  sampleSite: string;
}

/** Playwright's workers inherit the environment of the global set-up. */
export function publishOrigins(origins: Origins): void {
  process.env.E2E_ORIGINS = JSON.stringify(origins);
}

export function getOrigins(): Origins {
  if (!process.env.E2E_ORIGINS) throw new Error('E2E_ORIGINS is set only by the global set-up');
  return JSON.parse(process.env.E2E_ORIGINS);
}
