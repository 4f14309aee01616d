// Each platform links one notification library; docs/phone-builds.md gives the reasons.
module.exports = {
  dependencies: {
    'react-native-notifications': { platforms: { android: null } },
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
