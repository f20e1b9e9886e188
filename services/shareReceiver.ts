import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

export interface IncomingShare {
  text: string;
  title?: string | null;
}

/** Resolves once the share is stored. */
export type ShareHandler = (share: IncomingShare) => Promise<void>;

export interface ShareReceiver {
  /** A hook that calls `onShare` for each share, including the one that launched the app. */
  useIncomingShares(onShare: ShareHandler): void;
}

function useIncomingShares(onShare: ShareHandler): void {
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent({
    resetOnBackground: false,
  });

  // The native copy is cleared only after the share is stored, so a crash cannot lose it.
  // `webUrl` is not used: it is truncated at parentheses, commas and accented letters.
  const deliverShare = useEffectEvent(async ({ text, meta }: typeof shareIntent) => {
    await onShare({ text: text ?? '', title: meta?.title });
    resetShareIntent();
  });

  useEffect(() => {
    if (hasShareIntent) deliverShare(shareIntent).catch(console.error);
  }, [hasShareIntent, shareIntent]);
}

export const systemShareReceiver: ShareReceiver = { useIncomingShares };
