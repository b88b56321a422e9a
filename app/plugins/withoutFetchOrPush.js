const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// Expo applies its packages' own plugins even when they are not listed. expo-task-manager's declares
// background fetch, and expo-notifications' asks for push. The app uses neither.
module.exports = function withoutFetchOrPush(config) {
    config = withInfoPlist(config, (next) => {
        const modes = next.modResults.UIBackgroundModes;
        next.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
        return next;
    });
    return withEntitlementsPlist(config, (next) => {
        delete next.modResults['aps-environment'];
        return next;
    });
};
