export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const watching = new AbortController();
  window.addEventListener("online", () => onChange(true), { signal: watching.signal });
  window.addEventListener("offline", () => onChange(false), { signal: watching.signal });
  return () => watching.abort();
}
