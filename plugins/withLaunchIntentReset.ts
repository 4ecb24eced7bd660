import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const RESET_SOURCE = `    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent.data = null
    }`;

/**
 * Android delivers the launch intent again when it restores the activity or reopens it from
 * Recents, which would start a second session. This clears the URL before any module reads it.
 */
const withLaunchIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: RESET_SOURCE,
      tag: 'stillpond-launch-intent',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withLaunchIntentReset;
