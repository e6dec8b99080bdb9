import NetInfo from "@react-native-community/netinfo";

/** Reports when the device joins or leaves a network. Returns the function that stops it. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  // Left on, the library polls a Google address. Our own server's answers tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    onChange(isConnected);
  });
}
