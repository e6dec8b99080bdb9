module.exports = (api) => {
  // In a browser worklets are plain functions, and need no second copy of their code as text.
  const isWeb = api.caller((caller) => caller?.platform === "web");
  const worklets = { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb };
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [["react-native-worklets/plugin", worklets]],
  };
};
