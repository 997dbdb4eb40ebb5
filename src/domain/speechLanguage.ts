const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

const parts = (tag: string): string[] =>
  tag
    .toLowerCase()
    .replace(/^cmn\b/, 'zh')
    .split(/[-_]/);

/** Of a Chinese tag: its script decides, else its region. */
function isTraditional(tag: string[]): boolean {
  return (
    tag.includes('hant') || (!tag.includes('hans') && tag.some((part) => TRADITIONAL_REGIONS.includes(part)))
  );
}

/** The recogniser's language nearest to the device's: the same script, then the same region if it has it. */
export function nearestLanguage(deviceTag: string, offered: string[]): string | undefined {
  const device = parts(deviceTag);
  const [language] = device;
  const sameLanguage = offered.filter((tag) => parts(tag)[0] === language);
  const sameScript = sameLanguage.filter(
    (tag) => language !== 'zh' || isTraditional(parts(tag)) === isTraditional(device),
  );
  const inRegion = (region: string | undefined): string | undefined =>
    sameScript.find((tag) => parts(tag).at(-1) === region);
  // A language's home region is the likeliest to have an on-device model.
  return (
    inRegion(device.at(-1)) ??
    inRegion(language === 'en' ? 'us' : language) ??
    sameScript[0] ??
    sameLanguage[0]
  );
}
