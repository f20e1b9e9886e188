import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

const INSERTIONS = [
  {
    tag: 'share-imports',
    anchor: /^import android\.os\.Bundle/,
    offset: 1,
    newSrc: `import android.content.Intent
import expo.modules.shareintent.ExpoShareIntentSingleton`,
  },
  {
    tag: 'ignore-replayed-share',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == Intent.ACTION_SEND && (savedInstanceState != null || isFromRecents)) {
      intent = Intent(Intent.ACTION_MAIN)
    }`,
  },
  {
    tag: 'keep-early-share',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    if (intent.action == Intent.ACTION_SEND) ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * When Android has ended the process but kept its task, it recreates the activity with the task's
 * first intent and passes a new share to `onNewIntent` before React Native listens. On its own,
 * expo-share-intent then delivers the old share again and loses the new one. This plugin makes
 * MainActivity ignore the old share and hold the new one until JavaScript asks for it.
 */
export default function withShareAfterProcessDeath(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = INSERTIONS.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ src, comment: '//', ...insertion }).contents,
      modConfig.modResults.contents,
    );
    return modConfig;
  });
}
