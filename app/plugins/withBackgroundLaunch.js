const withLaunchCode = require('./withLaunchCode');

// It waits, because only a scene can tell React Native which link or file opened the app.
const START_WITHOUT_SCENE = `    // A launch for a location fix may connect no scene.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty, let reactNative = self.reactNativeFactory else { return }
      reactNative.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: reactNative.bundleConfiguration,
        devMenuConfiguration: .default())
    }

`;

/**
 * Runs the JavaScript when iOS relaunches the app to carry on a walk. Expo starts it only for a
 * scene. expo-task-manager queues the fixes meanwhile, and a later scene joins the same runtime.
 */
module.exports = (config) => withLaunchCode(config, START_WITHOUT_SCENE);
