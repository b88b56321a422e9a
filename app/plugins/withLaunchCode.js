const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]+\{\n/;

/** Adds Swift to the start of the iOS app's launch, once however often the project is generated. */
module.exports = (config, swift) =>
    withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        if (contents.includes(swift)) return mod;
        if (!LAUNCH.test(contents)) throw new Error('The app delegate has changed shape.');
        mod.modResults.contents = contents.replace(LAUNCH, (launch) => launch + swift);
        return mod;
    });
