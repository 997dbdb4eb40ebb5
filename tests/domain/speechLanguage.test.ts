import { nearestLanguage } from '@/domain/speechLanguage';

test.each([
  ['zh-Hant-HK', ['cmn-Hans-CN', 'cmn-Hant-TW'], 'cmn-Hant-TW'],
  ['zh-Hant-HK', ['zh-CN', 'zh-TW', 'zh-HK'], 'zh-HK'],
  ['zh-MO', ['zh-CN', 'zh-TW'], 'zh-TW'],
  ['zh-Hans-HK', ['zh-HK', 'zh-CN'], 'zh-CN'],
  ['zh-Hant-TW', ['zh-CN'], 'zh-CN'],
])('Chinese keeps its script where it can: %s, offered %j, dictates in %s', (device, offered, chosen) => {
  expect(nearestLanguage(device, offered)).toBe(chosen);
});
