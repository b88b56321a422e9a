const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KEEP_NEW_INTENT = `  // If the process had died, this comes before JavaScript can hear it, and is read at its start.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const FORGET_OLD_INTENT = `    // An activity that is rebuilt is given its first intent again, whose file was dealt with then.
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)`;

const insertAfter = (anchor, tag, newSrc, src) =>
    CodeGenerator.mergeContents({ src, newSrc, anchor, tag, offset: 1, comment: '//' }).contents;

/** Has Android hand over each opened file or link exactly once, even if it had closed the app. */
module.exports = (config) =>
    withMainActivity(config, (mod) => {
        let { contents } = mod.modResults;
        contents = insertAfter(/class MainActivity/, 'new-intent', KEEP_NEW_INTENT, contents);
        contents = insertAfter(/override fun onCreate/, 'old-intent', FORGET_OLD_INTENT, contents);
        mod.modResults.contents = contents;
        return mod;
    });
