/** The recogniser's language nearest to the device's: the same region if it has it, else the same language. */
export function nearestLanguage(deviceTag: string, offered: string[]): string | undefined {
  const parts = (tag: string): string[] =>
    tag
      .toLowerCase()
      .replace(/^cmn\b/, 'zh')
      .split(/[-_]/);
  const [language, ...variants] = parts(deviceTag);
  const sameLanguage = offered.filter((tag) => parts(tag)[0] === language);
  const inRegion = (region: string | undefined): string | undefined =>
    sameLanguage.find((tag) => parts(tag).at(-1) === region);
  // A language's home region is the likeliest to have an on-device model.
  return inRegion(variants.at(-1)) ?? inRegion(language === 'en' ? 'us' : language) ?? sameLanguage[0];
}
