/**
 * Runs in the page. Chromium drops a MediaQueryList's change event if `matches` is read first,
 * and react-native-web's useColorScheme reads it in every render. A second list serves the reads.
 */
export function isolateMediaQueryReads(): void {
  const createList = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const readList = createList(query);
    return Object.defineProperty(createList(query), "matches", { get: () => readList.matches });
  };
}
